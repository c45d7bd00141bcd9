import {useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {StorageGate} from '../../../components/StorageGate';
import {Screen, ScreenHeader, StarEmblem} from '../../../components/ui';
import {listSessions} from '../../../domain/tasbih/history';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {HistoryList} from '../HistoryList';
import {SessionRow} from './SessionRow';
import {TotalsCard} from './TotalsCard';

export function TasbihHistoryScreen(): ReactElement {
  const {t} = useLocale();
  const {tasbihHistory} = useAppContext().stores;
  const history = useStore(tasbihHistory, state => state.data);
  const sessions = useMemo(() => listSessions(history), [history]);
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('tasbih.history.title')} />}>
      <StorageGate requiredStores={[tasbihHistory]}>
        <HistoryList
          tool="tasbih"
          entries={sessions}
          renderEntry={(session, index) => (
            <SessionRow
              session={session}
              newerSession={sessions[index - 1]}
              olderSession={sessions[index + 1]}
            />
          )}
          summary={<TotalsCard sessions={sessions} />}
          emptyIllustration={<StarEmblem icon="history" />}
        />
      </StorageGate>
    </Screen>
  );
}
