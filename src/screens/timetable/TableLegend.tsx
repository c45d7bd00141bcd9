import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../components/ui';
import type {IsoDate} from '../../domain/calendarDate';
import {isRamadan} from '../../domain/hijri';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar, useSettings} from '../../hooks/useSettings';
import {SPACING} from '../../theme';

export function TableLegend({dates}: {dates: IsoDate[]}): ReactElement | null {
  const {t} = useLocale();
  const {getTimes, hijriOffset} = usePrayerCalendar();
  const fajrDelayMin = useSettings().calculation.adjustmentsMin.fajr;
  const hasEstimatedDay = dates.some(date => getTimes(date).isEstimated);
  const hasEarlierSuhoorEnd = fajrDelayMin > 0 && dates.some(date => isRamadan(date, hijriOffset));
  const notes = [
    hasEarlierSuhoorEnd && t('settings.timetable.suhoorLegend', {count: fajrDelayMin}),
    hasEstimatedDay && t('settings.timetable.estimatedLegend'),
  ].filter(Boolean);
  if (notes.length === 0) {
    return null;
  }
  return (
    <Text variant="small" font="medium" color="accentText" maxScale={1.3} style={styles.legend}>
      {notes.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  legend: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
