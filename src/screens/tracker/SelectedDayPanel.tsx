import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, Pager, Text} from '../../components/ui';
import {shiftDate, type IsoDate} from '../../domain/calendarDate';
import type {TrackedDay} from '../../domain/tracker/trackedDays';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {formatDayFigures} from './trackerFormats';

interface SelectedDayPanelProps {
  day: TrackedDay;
  firstDate: IsoDate;
  lastDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  onOpenDay: (date: IsoDate) => void;
}

/** The figures of the chart's selected day, with a pager from `firstDate` to `lastDate`. */
export function SelectedDayPanel({
  day,
  firstDate,
  lastDate,
  onSelectDate,
  onOpenDay,
}: SelectedDayPanelProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const {t, formatDate} = locale;
  return (
    <View style={styles.selection}>
      <Pager
        title={formatDate(day.date, 'weekdayDayMonth')}
        previous={{
          label: t('tracker.day.previous'),
          isDisabled: day.date === firstDate,
          onPress: () => onSelectDate(shiftDate(day.date, -1)),
        }}
        next={{
          label: t('tracker.day.next'),
          isDisabled: day.date === lastDate,
          onPress: () => onSelectDate(shiftDate(day.date, 1)),
        }}
      />
      <View style={styles.figures}>
        <Text aria-live="polite" font="bold" size={15}>
          {formatDayFigures(locale, day)}
        </Text>
        <Button
          label={t('tracker.chart.openDay')}
          variant="tonal"
          isCompact
          onPress={() => onOpenDay(day.date)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  selection: {marginTop: SPACING.sm, borderRadius: RADIUS.row, backgroundColor: colors.background},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
}));
