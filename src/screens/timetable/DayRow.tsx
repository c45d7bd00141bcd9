import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/ui';
import {isFriday, type IsoDate} from '../../domain/calendarDate';
import type {HijriDate} from '../../domain/hijri';
import {TIME_NAMES} from '../../domain/prayer';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {columnStyles, useCellTextProps} from './tableLayout';
import {TimesGrid} from './TimesGrid';

/** A column has no room for "AM" or "PM"; the row's accessible name keeps it. */
const DAY_PERIOD_SUFFIX = /\s.+$/;

interface DayRowProps {
  date: IsoDate;
  hijriDate: HijriDate;
  isToday: boolean;
}

export function DayRow(props: DayRowProps): ReactElement {
  const {date, hijriDate, isToday} = props;
  const styles = useStyles();
  const {t, formatDate, formatHijriDate, formatTime, formatTimeName} = useLocale();
  const calendar = usePrayerCalendar();
  const isLargeText = useIsLargeText();
  const times = calendar.getTimes(date);
  const titleParts = [
    isToday && t('settings.timetable.today'),
    formatDate(date, 'weekdayDayMonth'),
    formatHijriDate(hijriDate),
    times.isEstimated && t('settings.timetable.estimated'),
  ].filter(Boolean);
  const timeLabels = TIME_NAMES.map(
    name => `${formatTimeName(name, date)} ${formatTime(times[name], calendar)}`,
  );
  const color = isToday ? 'onPrimary' : 'text';

  return (
    <View
      accessible
      aria-label={[...titleParts, ...timeLabels].join(', ')}
      style={[styles.day, isFriday(date) && styles.friday, isToday && styles.today]}>
      {isLargeText ? (
        <View style={styles.stackedDay}>
          <Text variant="small" font="bold" color={color} isCentered>
            {titleParts.join('\n')}
          </Text>
          <TimesGrid date={date} nameColor={color} timeColor={color} />
        </View>
      ) : (
        <DayCells {...props} />
      )}
    </View>
  );
}

function DayCells({date, hijriDate, isToday}: DayRowProps): ReactElement {
  const {formatDate, formatTime} = useLocale();
  const calendar = usePrayerCalendar();
  const getTextProps = useCellTextProps();
  const times = calendar.getTimes(date);
  const color = isToday ? 'onPrimary' : 'text';
  const font = isToday || isFriday(date) ? 'bold' : 'medium';
  return (
    <View style={columnStyles.row}>
      <View style={columnStyles.date}>
        <Text {...getTextProps(15)} variant="caption" font="bold" color={color}>
          {formatDate(date, 'day')}
          {times.isEstimated && '*'}
        </Text>
        <Text
          {...getTextProps(11.5)}
          variant="caption"
          font={font}
          color={isToday ? color : 'textMuted'}>
          {formatDate(date, 'shortWeekday')}
        </Text>
      </View>
      <Text
        {...getTextProps(13)}
        font={font}
        color={isToday ? color : 'accentText'}
        style={columnStyles.hijriDay}>
        {hijriDate.day}
      </Text>
      {TIME_NAMES.map(name => (
        <Text key={name} {...getTextProps(15)} font={font} color={color} style={columnStyles.time}>
          {formatTime(times[name], calendar).replace(DAY_PERIOD_SUFFIX, '')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {marginVertical: 1, paddingVertical: 3, borderRadius: RADIUS.row},
  friday: {backgroundColor: colors.accentTint},
  today: {backgroundColor: colors.primary},
  stackedDay: {gap: SPACING.sm, paddingVertical: SPACING.lg},
}));
