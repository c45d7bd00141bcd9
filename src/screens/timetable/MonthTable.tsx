import {memo, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {Card} from '../../components/ui';
import {listMonthDates, toIsoMonth, type IsoDate, type IsoMonth} from '../../domain/calendarDate';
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
const VISIBLE_ROW_COUNT = 15;

interface MonthTableProps {
  month: IsoMonth;
  today: IsoDate;
}

export const MonthTable = memo(function MonthTable({month, today}: MonthTableProps): ReactElement {
  const {hijriOffset} = usePrayerCalendar();
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlatList<IsoDate>>(null);
  const dates = listMonthDates(month);
  // Row heights vary, so the days before today form the list header: its height is today's offset.
  const headerDates = month === toIsoMonth(today) ? dates.filter(date => date < today) : [];

  function scrollPastHeader({nativeEvent}: LayoutChangeEvent): void {
    const offset = Math.max(0, nativeEvent.layout.height - TODAY_SCROLL_MARGIN);
    listRef.current?.scrollToOffset({offset, animated: false});
  }

  function renderDay(date: IsoDate): ReactElement {
    const hijriDate = convertToHijriDate(date, hijriOffset);
    return (
      <View key={date}>
        {(date === dates[0] || hijriDate.day === 1) && <HijriMonthHeading hijriDate={hijriDate} />}
        <DayRow date={date} hijriDate={hijriDate} isToday={date === today} />
      </View>
    );
  }

  return (
    <>
      <Card style={styles.table}>
        {!isLargeText && <ColumnHeader />}
        <FlatList
          ref={listRef}
          ListHeaderComponent={
            <View onLayout={scrollPastHeader}>{headerDates.map(renderDay)}</View>
          }
          data={dates.slice(headerDates.length)}
          keyExtractor={date => date}
          renderItem={({item}) => renderDay(item)}
          initialNumToRender={VISIBLE_ROW_COUNT}
          contentContainerStyle={styles.rows}
        />
      </Card>
      <TableLegend dates={dates} />
    </>
  );
});

const styles = StyleSheet.create({
  table: {flex: 1, margin: SPACING.sm, marginTop: SPACING.xs, padding: 0, overflow: 'hidden'},
  rows: {padding: SPACING.xs},
});
