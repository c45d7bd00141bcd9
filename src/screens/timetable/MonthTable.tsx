import {memo, useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {Card} from '../../components/ui';
import {listMonthDates, type IsoDate, type IsoMonth} from '../../domain/calendarDate';
import {convertToHijriDate} from '../../domain/hijri';
import {useIsLargeText} from '../../hooks/useFontScale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {SPACING} from '../../theme';
import {ColumnHeader} from './ColumnHeader';
import {DayRow} from './DayRow';
import {HijriMonthHeading} from './HijriMonthHeading';
import {TableLegend} from './TableLegend';

/** Space left above today's row by the initial scroll. */
const TODAY_SCROLL_MARGIN = 88;

interface MonthTableProps {
  month: IsoMonth;
  today: IsoDate;
}

export const MonthTable = memo(function MonthTable({month, today}: MonthTableProps): ReactElement {
  const calendar = usePrayerCalendar();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ScrollView>(null);
  const dates = listMonthDates(month);

  function scrollToRow({nativeEvent}: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - TODAY_SCROLL_MARGIN);
    scrollViewRef.current?.scrollTo({y, animated: false});
  }

  return (
    <>
      <Card style={styles.table}>
        {!isLargeText && <ColumnHeader />}
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.rows}>
          {dates.map((date, index) => {
            const hijriDate = convertToHijriDate(date, calendar.hijriOffset);
            return (
              <View key={date} onLayout={date === today ? scrollToRow : undefined}>
                {(index === 0 || hijriDate.day === 1) && (
                  <HijriMonthHeading hijriDate={hijriDate} />
                )}
                <DayRow date={date} hijriDate={hijriDate} isToday={date === today} />
              </View>
            );
          })}
        </ScrollView>
      </Card>
      <TableLegend dates={dates} />
    </>
  );
});

const styles = StyleSheet.create({
  table: {flex: 1, margin: SPACING.sm, marginTop: 0, padding: 0, overflow: 'hidden'},
  rows: {padding: SPACING.xs},
});
