import {monthsInYear} from 'date-fns/constants';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/ui';
import {
  getWeekdayIndex,
  listDates,
  listMonthDates,
  shiftDate,
  shiftMonth,
  toIsoMonth,
  type IsoDate,
  type IsoMonth,
} from '../../domain/calendarDate';
import type {Language} from '../../domain/language';
import {getFirstBrowsableDate} from '../../domain/tracker/editWindow';
import type {TrackerHistory} from '../../domain/tracker/prayerStatus';
import {countCompleteDays} from '../../domain/tracker/streaks';
import {getFirstDate, listTrackedDays, WEEK_DAY_COUNT} from '../../domain/tracker/trackedDays';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {DayRing} from './DayRing';
import {MonthPager} from './MonthPager';
import {StatusLegend} from './StatusLegend';
import {TrackerCard} from './TrackerCard';

/** Monday in English and Saturday in Arabic. */
const FIRST_WEEKDAY_INDEX: Record<Language, number> = {en: 1, ar: 6};

interface MonthCalendarProps {
  history: TrackerHistory;
  onOpenDay: (date: IsoDate) => void;
}

export function MonthCalendar({history, onOpenDay}: MonthCalendarProps): ReactElement {
  const {t, formatDate, language} = useLocale();
  const [pastMonth, setPastMonth] = useState<IsoMonth | null>(null);
  const today = history.currentSlot.date;
  const lastMonth = toIsoMonth(today);
  const month = pastMonth ?? lastMonth;
  const pagerProps = {
    month,
    firstMonth: toIsoMonth(getFirstBrowsableDate(history)),
    lastMonth,
    onChange: (nextMonth: IsoMonth) => setPastMonth(nextMonth < lastMonth ? nextMonth : null),
  };
  const spansYears = pagerProps.firstMonth <= shiftMonth(lastMonth, -monthsInYear);

  const dates = listMonthDates(month);
  const days = listTrackedDays(history, dates.length, dates.at(-1));
  const firstColumnIndex =
    (getWeekdayIndex(`${month}-01`) - FIRST_WEEKDAY_INDEX[language] + WEEK_DAY_COUNT) %
    WEEK_DAY_COUNT;
  const firstWeek = listDates(shiftDate(`${month}-01`, -firstColumnIndex), WEEK_DAY_COUNT);

  const completeDayCount = countCompleteDays(history);
  const totalText = t('tracker.calendar.completeDays', {
    count: completeDayCount,
    date: formatDate(getFirstDate(history), 'dayMonthYear'),
  });

  return (
    <TrackerCard
      title={t('tracker.calendar.title')}
      accessory={<MonthPager step={spansYears ? 'year' : 'month'} {...pagerProps} />}
      note={completeDayCount > 0 ? {icon: 'calendar-check-outline', text: totalText} : undefined}>
      {spansYears && <MonthPager step="month" {...pagerProps} />}
      <View style={styles.grid}>
        {firstWeek.map(date => (
          <View key={date} aria-hidden style={styles.cell}>
            <Text variant="caption" color="textMuted" maxScale={1.1} isCentered>
              {formatDate(date, 'shortWeekday')}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.grid}>
        {firstWeek.slice(0, firstColumnIndex).map(date => (
          <View key={date} style={styles.cell} />
        ))}
        {days.map(day => (
          <View key={day.date} style={styles.cell}>
            <DayRing day={day} isHighlighted={day.date === today} onPress={onOpenDay} />
          </View>
        ))}
      </View>
      <StatusLegend days={days} />
    </TrackerCard>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.sm,
    marginBottom: SPACING.xs,
  },
  // Just under a seventh, so that rounding never wraps the last column.
  cell: {width: '14.28%'},
});
