import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button, Pager, Text, type IconName} from '../../components/ui';
import {shiftDate, type IsoDate} from '../../domain/calendarDate';
import {PRAYERS} from '../../domain/prayer';
import type {Insight} from '../../domain/tracker/insight';
import type {TrackerSummary} from '../../domain/tracker/trackerSummary';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {ChartBar} from './ChartBar';
import {StatusLegend} from './StatusLegend';
import {TrackerCard} from './TrackerCard';
import {formatDayFigures} from './trackerFormats';

const COUNT_AXIS_WIDTH = 13;

const INSIGHT_ICONS: Record<Insight['type'], IconName> = {
  improvement: 'trending-up',
  allOnTime: 'check-all',
  strength: 'star-four-points-outline',
  prayedCount: 'sprout-outline',
  noPrayers: 'sprout-outline',
};

interface MonthChartProps {
  summary: TrackerSummary;
  today: IsoDate;
  isAfterMidnight: boolean;
  onOpenDay: (date: IsoDate) => void;
}

export function MonthChart({
  summary: {days, insight},
  today,
  isAfterMidnight,
  onOpenDay,
}: MonthChartProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const {t, formatDate} = locale;
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const selectedDay = days.find(day => day.date === selectedDate);
  const firstDate = shiftDate(today, 1 - days.length);
  const insightText = t(`tracker.insights.${insight.type}`, {
    value: insight.value,
    prayer: insight.prayer ? t(`common.times.${insight.prayer}`) : '',
  });
  return (
    <TrackerCard
      title={t('tracker.chart.title')}
      accessory={<StatusLegend days={days} />}
      note={{icon: INSIGHT_ICONS[insight.type], text: insightText}}>
      <View style={styles.plot}>
        <View aria-hidden style={styles.countAxis}>
          <AxisLabel text={String(PRAYERS.length)} />
          <AxisLabel text="0" />
        </View>
        {days.map(day => (
          <ChartBar
            key={day.date}
            day={day}
            isHighlighted={day === selectedDay}
            onPress={setSelectedDate}
          />
        ))}
      </View>
      <View aria-hidden style={styles.dateAxis}>
        <AxisLabel text={formatDate(firstDate, 'shortDayMonth')} />
        <AxisLabel text={formatDate(shiftDate(firstDate, days.length / 2), 'shortDayMonth')} />
        <AxisLabel text={t(isAfterMidnight ? 'tracker.chart.tonight' : 'tracker.chart.today')} />
      </View>
      {selectedDay && (
        <View style={styles.selection}>
          <Pager
            title={formatDate(selectedDay.date, 'weekdayDayMonth')}
            previous={{
              label: t('tracker.day.previous'),
              isDisabled: selectedDay.date === firstDate,
              onPress: () => setSelectedDate(shiftDate(selectedDay.date, -1)),
            }}
            next={{
              label: t('tracker.day.next'),
              isDisabled: selectedDay.date === today,
              onPress: () => setSelectedDate(shiftDate(selectedDay.date, 1)),
            }}
          />
          <View style={styles.figures}>
            <Text aria-live="polite" font="bold" size={15}>
              {formatDayFigures(locale, selectedDay)}
            </Text>
            <Button
              label={t('tracker.chart.openDay')}
              variant="tonal"
              isCompact
              onPress={() => onOpenDay(selectedDay.date)}
            />
          </View>
        </View>
      )}
    </TrackerCard>
  );
}

function AxisLabel({text}: {text: string}): ReactElement {
  return (
    <Text variant="caption" color="textMuted" maxScale={1.3}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  plot: {flexDirection: 'row'},
  countAxis: {width: COUNT_AXIS_WIDTH, justifyContent: 'space-between'},
  dateAxis: {flexDirection: 'row', justifyContent: 'space-between', paddingStart: COUNT_AXIS_WIDTH},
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
