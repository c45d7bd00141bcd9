import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, Pager, Screen, ScreenHeader} from '../../components/ui';
import {shiftMonth, toIsoMonth} from '../../domain/calendarDate';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {useCityLabel, usePrayerCalendar} from '../../hooks/useSettings';
import {SPACING} from '../../theme';
import {formatHijriMonthRange} from './formatHijriMonth';
import {MonthTable} from './MonthTable';

const MAX_MONTH_OFFSET = 24;

export function TimetableScreen(): ReactElement {
  const {t, language, formatDate} = useLocale();
  const cityLabel = useCityLabel();
  const {getDate, hijriOffset} = usePrayerCalendar();
  const today = getDate(useNow());
  const [monthOffset, setMonthOffset] = useState(0);
  const month = shiftMonth(toIsoMonth(today), monthOffset);
  const monthName = formatDate(`${month}-01`, 'monthYear');
  const todayButton = monthOffset !== 0 && (
    <IconButton
      icon="calendar-today-outline"
      label={t('settings.timetable.currentMonth')}
      onPress={() => setMonthOffset(0)}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('settings.timetable.title')}
          subtitle={cityLabel}
          action={todayButton}
        />
      }>
      <View style={styles.pager}>
        <Pager
          title={`${monthName}\n${formatHijriMonthRange(month, hijriOffset, language)}`}
          previous={{
            label: t('settings.timetable.previousMonth'),
            isDisabled: monthOffset <= -MAX_MONTH_OFFSET,
            onPress: () => setMonthOffset(monthOffset - 1),
          }}
          next={{
            label: t('settings.timetable.nextMonth'),
            isDisabled: monthOffset >= MAX_MONTH_OFFSET,
            onPress: () => setMonthOffset(monthOffset + 1),
          }}
        />
      </View>
      <MonthTable key={month} month={month} today={today} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {paddingHorizontal: SPACING.lg},
});
