import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/ui';
import type {IsoDate} from '../../../domain/calendarDate';
import {listDailyTotals} from '../../../domain/tasbih/dailyTotals';
import type {TasbihSession} from '../../../domain/tasbih/history';
import {useLocale} from '../../../hooks/useLocale';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';

const TRACK_HEIGHT = 64;
const TRACK_WIDTH = 14;

interface WeekChartProps {
  sessions: TasbihSession[];
  today: IsoDate;
}

/** A bar for each of the last seven days, for use on a hero. */
export function WeekChart({sessions, today}: WeekChartProps): ReactElement {
  const styles = useStyles();
  const {formatDate} = useLocale();
  const {formatNumber} = useNumberFormat();
  const days = listDailyTotals(sessions, usePrayerCalendar(), today);
  const maxTotal = Math.max(1, ...days.map(day => day.total));
  return (
    <View style={styles.chart}>
      {days.map(({date, total}) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${formatDate(date, 'weekdayDayMonth')}: ${formatNumber(total)}`}
          style={styles.day}>
          <View style={styles.track}>
            <View style={[styles.bar, {height: (TRACK_HEIGHT * total) / maxTotal}]} />
          </View>
          <Text
            variant="caption"
            font={date === today ? 'bold' : 'regular'}
            color={date === today ? 'onHeroAccent' : 'onHeroMuted'}
            maxScale={1.4}>
            {formatDate(date, 'narrowWeekday')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {flexDirection: 'row'},
  day: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.heroTint,
  },
  bar: {borderRadius: RADIUS.pill, backgroundColor: colors.accent},
}));
