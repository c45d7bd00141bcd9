import {monthsInYear} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pager} from '../../components/ui';
import {shiftMonth, type IsoMonth} from '../../domain/calendarDate';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {formatYear} from './trackerFormats';

interface MonthPagerProps {
  step: 'month' | 'year';
  month: IsoMonth;
  firstMonth: IsoMonth;
  lastMonth: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

/** Moves `month` by one `step`, clamped to the range from `firstMonth` to `lastMonth`. */
export function MonthPager({
  step,
  month,
  firstMonth,
  lastMonth,
  onChange,
}: MonthPagerProps): ReactElement {
  const {t, formatDate} = useLocale();
  const monthCount = step === 'year' ? monthsInYear : 1;
  const previousMonth = shiftMonth(month, -monthCount);
  const nextMonth = shiftMonth(month, monthCount);
  return (
    <View style={styles.pager}>
      <Pager
        title={step === 'year' ? formatYear(month) : formatDate(`${month}-01`, 'monthYear')}
        previous={{
          label: t(`tracker.calendar.previous.${step}`),
          isDisabled: month <= firstMonth,
          onPress: () => onChange(previousMonth < firstMonth ? firstMonth : previousMonth),
        }}
        next={{
          label: t(`tracker.calendar.next.${step}`),
          isDisabled: month >= lastMonth,
          onPress: () => onChange(nextMonth > lastMonth ? lastMonth : nextMonth),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {flexShrink: 1, marginHorizontal: -SPACING.md},
});
