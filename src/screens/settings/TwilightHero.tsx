import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard, Text} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {SPACING} from '../../theme';
import {TwilightDiagram} from './TwilightDiagram';
import {useCalculation} from './useCalculation';

const TWILIGHT_PRAYERS = ['fajr', 'isha'] as const;

/** Today's Fajr and Isha, each under the sun's position for the selected method. */
export function TwilightHero(): ReactElement {
  const {t, formatTime} = useLocale();
  const calendar = usePrayerCalendar();
  const {calculation, today} = useCalculation();
  return (
    <HeroCard gradient="dawn" pattern="none" style={styles.card}>
      <TwilightDiagram method={calculation.method} />
      <View accessible aria-live="polite" style={styles.times}>
        {TWILIGHT_PRAYERS.map(prayer => (
          <View key={prayer} style={styles.time}>
            <Text variant="small" font="medium" color="onHeroAccent" isCentered>
              {t(`common.times.${prayer}`)}
            </Text>
            <Text variant="headline" size={22} color="onHero" isCentered>
              {formatTime(calendar.getTimes(today)[prayer], calendar)}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: SPACING.lg, marginVertical: SPACING.xs, paddingVertical: SPACING.md},
  times: {flexDirection: 'row', justifyContent: 'space-between'},
  time: {minWidth: '33%'},
});
