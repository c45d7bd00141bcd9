import {useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {StorageGate} from '../../../components/StorageGate';
import {Screen, ScreenHeader, StarEmblem} from '../../../components/ui';
import {listSessions, type TasbihSession} from '../../../domain/tasbih/history';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {deleteSession} from '../../../tasks/tools/tasbihHistory';
import {HistoryList} from '../HistoryList';
import {HistoryRow} from '../HistoryRow';
import {useNumberFormat} from '../useNumberFormat';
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
          renderEntry={session => <SessionRow session={session} />}
          summary={<TotalsCard sessions={sessions} />}
          emptyIllustration={<StarEmblem icon="history" />}
        />
      </StorageGate>
    </Screen>
  );
}

function SessionRow({session}: {session: TasbihSession}): ReactElement {
  const context = useAppContext();
  const {language, formatDate, formatTime} = useLocale();
  const {formatNumber} = useNumberFormat();
  const calendar = usePrayerCalendar();
  const savedAt = new Date(session.savedAt);
  const date = formatDate(calendar.getDate(savedAt), 'dayMonthYear');
  return (
    <HistoryRow
      title={session.phrase[language]}
      subtitle={`${date} · ${formatTime(savedAt, calendar)}`}
      value={formatNumber(session.count)}
      onDelete={() => deleteSession(context, session)}
    />
  );
}
