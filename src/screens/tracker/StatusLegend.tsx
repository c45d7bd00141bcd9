import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/ui';
import {LOG_STATUSES} from '../../domain/tracker/prayerLog';
import {countStatuses} from '../../domain/tracker/rates';
import type {TrackedDay} from '../../domain/tracker/trackedDays';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACING, useColors} from '../../theme';
import {getStatusPaint} from './statusPaint';

const LEGEND_STATUSES = [...LOG_STATUSES, 'excused'] as const;

/** Explains the colors that occur in `days`. */
export function StatusLegend({days}: {days: TrackedDay[]}): ReactElement {
  const {t} = useLocale();
  const colors = useColors();
  const counts = countStatuses(days);
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_STATUSES.filter(status => counts[status] > 0).map(status => {
        const {color, opacity} = getStatusPaint(colors, status);
        return (
          <View key={status} style={styles.entry}>
            <View style={[styles.swatch, {backgroundColor: color, opacity}]} />
            <Text variant="caption" color="textMuted">
              {t(`tracker.statuses.${status}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 8, height: 8, borderRadius: RADIUS.pill},
});
