import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {HeroCard, Icon, Text} from '../../../components/ui';
import {findRamadanProgress} from '../../../domain/grow/ramadanProgress';
import {getTrackingDate} from '../../../domain/prayerTimeline';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {useNow} from '../../../hooks/useNow';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {SPACING} from '../../../theme';
import {SendToFriendsButton} from '../../friends/SendToFriendsButton';
import {CardLabel} from '../content/CardLabel';
import {RamadanDayCell} from './RamadanDayCell';

export function RamadanProgressCard(): ReactElement | null {
  const {t} = useLocale();
  const calendar = usePrayerCalendar();
  const date = getTrackingDate(calendar, useNow());
  const {status, data: completions} = useStore(useAppContext().stores.challengeCompletions);
  const progress = useMemo(
    () => findRamadanProgress(date, calendar.hijriOffset, completions),
    [date, calendar, completions],
  );
  if (!progress || status !== 'ready') {
    return null;
  }
  const {hijriYear, dayStatuses, doneCount} = progress;
  return (
    <HeroCard gradient="night" pattern="none" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <CardLabel label={t('grow.ramadan.title', {year: hijriYear})} isOnHero />
          <Text variant="headline" color="onHero">
            {t('grow.ramadan.progress', {value: doneCount, total: dayStatuses.length})}
          </Text>
        </View>
        <Icon name="moon-waning-crescent" size={32} color="onHeroAccent" />
      </View>
      <View style={styles.days}>
        {dayStatuses.map((dayStatus, index) => (
          <RamadanDayCell key={index} day={index + 1} status={dayStatus} />
        ))}
      </View>
      {doneCount > 0 && (
        <SendToFriendsButton
          achievement={{type: 'ramadanChallenges', value: doneCount}}
          isCompact
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.lg},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1},
  days: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs},
});
