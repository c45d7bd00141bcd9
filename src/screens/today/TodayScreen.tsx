import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components/ui';
import {getDayPeriod, listDisplayedTimes} from '../../domain/dayPeriod';
import {findRamadanFast} from '../../domain/islamicDay';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {GRADIENTS, SIZE, SPACING} from '../../theme';
import {NotificationsBanner} from '../alerts/NotificationsBanner';
import {CompanionCard} from '../companion/CompanionCard';
import {TimeZoneBanner} from '../location/TimeZoneBanner';
import {MilestoneCelebration} from '../tracker/MilestoneCelebration';
import {PauseBanner} from '../tracker/PauseBanner';
import {TimesCard} from './TimesCard';
import {CARD_OVERLAP, TodayHero} from './TodayHero';

export function TodayScreen(): ReactElement {
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const calendar = usePrayerCalendar();
  const now = useNow();
  const period = getDayPeriod(calendar, now);
  const fast = findRamadanFast(calendar, now);
  const times = listDisplayedTimes(calendar, now);

  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollY.set(event.contentOffset.y));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [0, SPACING.md], [0, 1], 'clamp'),
  }));
  const [skyColor] = GRADIENTS[period.skyPhase];

  return (
    <>
      <Animated.ScrollView bounces={false} onScroll={handleScroll}>
        <TodayHero period={period} fast={fast} rowCount={times.length} />
        <View style={styles.content}>
          <TimesCard times={times} period={period} fast={fast} />
          {calendar.getTimes(calendar.getDate(now)).isEstimated && (
            <Banner tone="info" icon="information-outline" message={t('today.estimated')} />
          )}
          <TimeZoneBanner />
          <MilestoneCelebration />
          <NotificationsBanner />
          <PauseBanner />
          <CompanionCard />
        </View>
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.statusBarBackdrop,
          {height: insets.top, backgroundColor: skyColor},
          fadeStyle,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    gap: SPACING.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  statusBarBackdrop: {position: 'absolute', top: 0, width: '100%'},
});
