import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {HeroCard, Text} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {useCityLabel, usePrayerCalendar} from '../../hooks/useSettings';
import {SPACING} from '../../theme';
import {TimesGrid} from '../timetable/TimesGrid';

export function TimesPreview(): ReactElement {
  const {t} = useLocale();
  const city = useCityLabel();
  const calendar = usePrayerCalendar();
  const today = calendar.getDate(useNow());
  return (
    <HeroCard style={styles.card}>
      <Text variant="small" font="bold" color="onHeroAccent" isCentered>
        {t('onboarding.calculation.preview', {city})}
      </Text>
      <TimesGrid date={today} nameColor="onHeroMuted" timeColor="onHero" />
      {calendar.getTimes(today).isEstimated && (
        <Text variant="caption" color="onHeroMuted" isCentered>
          {t('today.estimated')}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.lg},
});
