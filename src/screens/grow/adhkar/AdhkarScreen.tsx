import {useRoute, type RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {StorageGate} from '../../../components/StorageGate';
import {Pager, Screen, ScreenHeader} from '../../../components/ui';
import type {AdhkarSetName} from '../../../content/types';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import type {GrowRoutes} from '../../../navigation/routes/growRoutes';
import {SPACING} from '../../../theme';
import {ADHKAR_APPEARANCE} from './adhkarAppearance';
import {AdhkarCounter} from './AdhkarCounter';
import {AdhkarFinishedView} from './AdhkarFinishedView';
import {AdhkarPage} from './AdhkarPage';
import {SegmentedProgress} from './SegmentedProgress';
import {useAdhkarReader} from './useAdhkarReader';

export function AdhkarScreen(): ReactElement {
  const {t} = useLocale();
  const {stores} = useAppContext();
  const {setName} = useRoute<RouteProp<GrowRoutes, 'Adhkar'>>().params;
  return (
    <Screen
      header={<ScreenHeader title={t(`grow.adhkar.titles.${setName}`)} />}
      isScrollable={false}>
      <StorageGate requiredStores={[stores.adhkarSessions]}>
        <AdhkarReader setName={setName} />
      </StorageGate>
    </Screen>
  );
}

function AdhkarReader({setName}: {setName: AdhkarSetName}): ReactElement {
  const {t} = useLocale();
  const {duas, position, countRecitation, selectDua} = useAdhkarReader(setName);
  const {duaIndex, recitationCount} = position;
  const dua = duas[duaIndex];
  if (!dua) {
    return <AdhkarFinishedView setName={setName} onRestart={() => selectDua(0)} />;
  }
  return (
    <>
      <SegmentedProgress currentIndex={duaIndex} segmentCount={duas.length} />
      <AdhkarPage dua={dua} />
      <View style={styles.controls}>
        <Pager
          title={t('grow.fraction', {value: duaIndex + 1, total: duas.length})}
          previous={{
            label: t('grow.adhkar.previous'),
            isDisabled: duaIndex === 0,
            onPress: () => selectDua(duaIndex - 1),
          }}
          next={{label: t('grow.adhkar.next'), onPress: () => selectDua(duaIndex + 1)}}
        />
        <AdhkarCounter
          count={recitationCount}
          target={dua.repeatCount}
          gradient={ADHKAR_APPEARANCE[setName].gradient}
          onPress={countRecitation}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
