import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, type IconName} from '../../components/ui';
import {shiftDate, type IsoDate} from '../../domain/calendarDate';
import {PRAYERS} from '../../domain/prayer';
import type {Insight} from '../../domain/tracker/insight';
import type {TrackerSummary} from '../../domain/tracker/trackerSummary';
import {useLocale} from '../../hooks/useLocale';
import {ChartBar} from './ChartBar';
import {SelectedDayPanel} from './SelectedDayPanel';
import {StatusLegend} from './StatusLegend';
import {TrackerCard} from './TrackerCard';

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
  const {t, formatDate} = useLocale();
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
        <SelectedDayPanel
          day={selectedDay}
          firstDate={firstDate}
          lastDate={today}
          onSelectDate={setSelectedDate}
          onOpenDay={onOpenDay}
        />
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

const styles = StyleSheet.create({
  plot: {flexDirection: 'row'},
  countAxis: {width: COUNT_AXIS_WIDTH, justifyContent: 'space-between'},
  dateAxis: {flexDirection: 'row', justifyContent: 'space-between', paddingStart: COUNT_AXIS_WIDTH},
});
