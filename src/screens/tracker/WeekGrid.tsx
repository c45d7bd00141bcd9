import {memo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {StatusMark} from '../../components/StatusMark';
import {Pager, Text, Touchable} from '../../components/ui';
import {shiftDate, type IsoDate} from '../../domain/calendarDate';
import {PRAYERS} from '../../domain/prayer';
import type {TrackerHistory} from '../../domain/tracker/prayerStatus';
import {getFirstBrowsableDate} from '../../domain/tracker/editWindow';
import {listTrackedDays, WEEK_DAY_COUNT} from '../../domain/tracker/trackedDays';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {areDayPropsEqual, type DayButtonProps} from './dayButtonProps';
import {TrackerCard} from './TrackerCard';
import {appendPastYear, describeDay, formatDateRange} from './trackerFormats';

const ROW_HEIGHT = 34;
const MAX_TEXT_SCALE = 1.25;

interface WeekGridProps {
  history: TrackerHistory;
  onOpenDay: (date: IsoDate) => void;
}

export function WeekGrid({history, onOpenDay}: WeekGridProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const {t} = locale;
  const [weekOffset, setWeekOffset] = useState(0);
  const today = history.currentSlot.date;
  const lastDate = shiftDate(today, weekOffset * WEEK_DAY_COUNT);
  const firstDate = shiftDate(lastDate, 1 - WEEK_DAY_COUNT);
  const range = formatDateRange(locale, {firstDate, lastDate}, 'shortDayMonth');
  const pager = (
    <View style={styles.pager}>
      <Pager
        title={appendPastYear(range, lastDate, today)}
        previous={{
          label: t('tracker.week.previous'),
          isDisabled: firstDate <= getFirstBrowsableDate(history),
          onPress: () => setWeekOffset(weekOffset - 1),
        }}
        next={{
          label: t('tracker.week.next'),
          isDisabled: weekOffset === 0,
          onPress: () => setWeekOffset(weekOffset + 1),
        }}
      />
    </View>
  );
  return (
    <TrackerCard
      title={t(weekOffset === 0 ? 'tracker.week.title' : 'tracker.week.pastTitle')}
      accessory={pager}>
      <View style={styles.grid}>
        <View aria-hidden style={styles.prayerNames}>
          {PRAYERS.map(prayer => (
            <View key={prayer} style={styles.cell}>
              <Text variant="small" size={13} color="textMuted" maxScale={MAX_TEXT_SCALE}>
                {t(`common.times.${prayer}`)}
              </Text>
            </View>
          ))}
        </View>
        {listTrackedDays(history, WEEK_DAY_COUNT, lastDate).map(day => (
          <DayColumn
            key={day.date}
            day={day}
            isHighlighted={day.date === today}
            onPress={onOpenDay}
          />
        ))}
      </View>
    </TrackerCard>
  );
}

const DayColumn = memo(function DayColumn({
  day,
  isHighlighted,
  onPress,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const isNarrow = useIsNarrowWindow();
  const weekdayStyle = useIsLargeText() || isNarrow ? 'narrowWeekday' : 'shortWeekday';
  return (
    <Touchable
      aria-label={describeDay(locale, day)}
      onPress={() => onPress(day.date)}
      style={[styles.column, isHighlighted && styles.todayColumn]}>
      <Text variant="caption" color="textMuted" maxScale={MAX_TEXT_SCALE}>
        {locale.formatDate(day.date, weekdayStyle)}
      </Text>
      <Text variant="small" font="bold" maxScale={MAX_TEXT_SCALE}>
        {locale.formatDate(day.date, 'day')}
      </Text>
      {day.statuses.map((status, index) => (
        <View key={PRAYERS[index]} style={styles.cell}>
          <StatusMark status={status} size={isNarrow ? 23 : 28} />
        </View>
      ))}
    </Touchable>
  );
}, areDayPropsEqual);

const useStyles = createThemedStyles(colors => ({
  pager: {flexShrink: 1, marginEnd: -SPACING.md},
  grid: {flexDirection: 'row', marginEnd: -SPACING.sm},
  prayerNames: {justifyContent: 'flex-end', paddingEnd: SPACING.xs, paddingBottom: SPACING.xs},
  column: {flex: 1, alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.row},
  todayColumn: {backgroundColor: colors.primaryTint},
  cell: {height: ROW_HEIGHT, justifyContent: 'center'},
}));
