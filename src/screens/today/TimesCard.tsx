import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/ui';
import type {DayPeriod, NamedTime} from '../../domain/dayPeriod';
import type {RamadanFast} from '../../domain/islamicDay';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {findTimeTag, isCurrentPrayer} from '../../domain/timeTags';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {SPACING} from '../../theme';
import {AlertSettingsSheet} from '../alerts/AlertSettingsSheet';
import {PrayerRow, SunriseRow} from './TimeRows';

interface TimesCardProps {
  times: NamedTime[];
  period: DayPeriod;
  fast: RamadanFast | null;
}

export function TimesCard({times, period, fast}: TimesCardProps): ReactElement {
  const {getDate, hijriOffset} = usePrayerCalendar();
  const civilDate = getDate(useNow());
  const [alertSlot, setAlertSlot] = useState<PrayerSlot | null>(null);

  return (
    <Card style={styles.card}>
      {times.map(time =>
        time.name === 'sunrise' ? (
          <SunriseRow key={time.name} time={time} />
        ) : (
          <PrayerRow
            key={`${time.date} ${time.name}`}
            time={time}
            slot={{date: time.date, prayer: time.name}}
            tag={findTimeTag(time, {civilDate, hijriOffset, period, fast})}
            isCurrent={isCurrentPrayer(time, period)}
            onOpenAlert={setAlertSlot}
          />
        ),
      )}
      {alertSlot && <AlertSettingsSheet slot={alertSlot} onClose={() => setAlertSlot(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.sm},
});
