import {useNavigation, useRoute, type RouteProp} from '@react-navigation/native';
import {useLayoutEffect, type ReactElement} from 'react';
import {StorageGate} from '../../../components/StorageGate';
import {IconButton, Screen, ScreenHeader} from '../../../components/ui';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import type {ToolRoutes} from '../../../navigation/routes/toolRoutes';
import {openDhikr} from '../../../tasks/tools/tasbihPhrases';
import {CounterActions} from './CounterActions';
import {PhrasePicker} from './PhrasePicker';
import {PhraseText} from './PhraseText';
import {TapTarget} from './TapTarget';
import {TargetPicker} from './TargetPicker';
import {usePhrases} from './useTasbih';

/** The screen does not scroll, since a scroll gesture would cancel a tap that drifts. */
export function TasbihScreen(): ReactElement {
  const {t} = useLocale();
  const {stores} = useAppContext();
  const navigation = useNavigation();
  const historyButton = (
    <IconButton
      icon="history"
      label={t('tasbih.history.title')}
      onPress={() => navigation.navigate('TasbihHistory')}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('tasbih.title')}
          subtitle={t('tasbih.subtitle')}
          action={historyButton}
        />
      }>
      <StorageGate requiredStores={[stores.tasbihCounters, stores.tasbihPhrases]}>
        <Counter />
      </StorageGate>
    </Screen>
  );
}

function Counter(): ReactElement {
  const context = useAppContext();
  const {params} = useRoute<RouteProp<ToolRoutes, 'Tasbih'>>();
  const {phrases, activePhrase} = usePhrases();

  useLayoutEffect(() => {
    if (params) {
      openDhikr(context, params.dhikr, params.target);
    }
  }, [context, params]);

  return (
    <>
      <PhrasePicker phrases={phrases} activePhraseId={activePhrase.id} />
      <PhraseText key={activePhrase.id} phrase={activePhrase} />
      <TapTarget />
      <TargetPicker />
      <CounterActions phrase={activePhrase} />
    </>
  );
}
