import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/ui';
import {PRAYERS} from '../../../domain/prayer';
import {WEEK_DAY_COUNT, type TrackedDay} from '../../../domain/tracker/trackedDays';
import {useLocale} from '../../../hooks/useLocale';
import {ARTWORK_COLORS, createThemedStyles, RADIUS, SPACING} from '../../../theme';

/** One column per day: a filled cell is on time and an outlined one is late. */
export function CardCells({days}: {days: TrackedDay[]}): ReactElement {
  const styles = useStyles();
  const {formatDate} = useLocale();
  const isWeek = days.length === WEEK_DAY_COUNT;
  return (
    <View aria-hidden style={styles.grid}>
      {days.map(({date, statuses}) => (
        <View key={date} style={styles.column}>
          {isWeek && (
            <Text variant="caption" color="onHeroMuted" maxScale={1}>
              {formatDate(date, 'shortWeekday')}
            </Text>
          )}
          {statuses.map((status, index) => (
            <View
              key={PRAYERS[index]}
              style={[styles.cell, (status === 'onTime' || status === 'late') && styles[status]]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {alignSelf: 'stretch', flexDirection: 'row', gap: 3, marginVertical: SPACING.lg},
  column: {flex: 1, alignItems: 'center', gap: 5},
  cell: {
    width: '100%',
    maxWidth: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.heroTint,
  },
  onTime: {backgroundColor: ARTWORK_COLORS.goldLight},
  late: {borderWidth: 1.5, borderColor: ARTWORK_COLORS.goldLight},
}));
