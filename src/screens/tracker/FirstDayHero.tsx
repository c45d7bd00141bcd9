import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Lantern} from '../../components/artwork/Lantern';
import {HeroCard, Text} from '../../components/ui';
import {countPrayedSlots, type TrackerHistory} from '../../domain/tracker/prayerStatus';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';

/** Replaces the streak figures until the first complete day. */
export function FirstDayHero({history}: {history: TrackerHistory}): ReactElement {
  const {t} = useLocale();
  const isLargeText = useIsLargeText();
  const prayedCount = countPrayedSlots(history, history.currentSlot.date);
  return (
    <HeroCard style={!isLargeText && styles.row}>
      <Lantern height={104} litPaneCount={prayedCount} />
      <View style={styles.textColumn}>
        <Text variant="heading" color="onHeroAccent">
          {t('tracker.streak.notStartedTitle')}
        </Text>
        <Text variant="small" color="onHeroMuted">
          {t('tracker.streak.notStarted')}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md},
  textColumn: {flexShrink: 1, gap: SPACING.xs},
});
