import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GradientFill, Text} from '../../components/ui';
import type {DayPeriod} from '../../domain/dayPeriod';
import type {RamadanFast} from '../../domain/islamicDay';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {RADIUS, SIZE, SPACING} from '../../theme';
import {Countdown} from './Countdown';
import {DateHeader} from './DateHeader';
import {SunArc} from './SunArc';

/** How far the times card reaches into the hero. */
export const CARD_OVERLAP = 20;

const MAX_ARC_HEIGHT = 148;
const MIN_ARC_HEIGHT = 120;
const FAST_TIMES_HEIGHT = 24;
/** Height of the date header, the card's padding and the tab bar. */
const FIXED_CONTENT_HEIGHT = 134;

interface TodayHeroProps {
  period: DayPeriod;
  fast: RamadanFast | null;
  /** Rows of the times card. The arc shrinks, or gives way, so that all are visible. */
  rowCount: number;
}

export function TodayHero({period, fast, rowCount}: TodayHeroProps): ReactElement {
  const {t, formatTime, formatTimeName} = useLocale();
  const calendar = usePrayerCalendar();
  const civilDate = calendar.getDate(useNow());
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const usedHeight =
    insets.top +
    insets.bottom +
    FIXED_CONTENT_HEIGHT +
    rowCount * SIZE.touchTarget +
    (fast ? FAST_TIMES_HEIGHT : 0);
  const arcHeight = Math.min(height - usedHeight, MAX_ARC_HEIGHT);

  const countdown = fast ? (
    <Countdown label={t(`today.fastEventIn.${fast.nextEvent}`)} target={fast[fast.nextEvent]} />
  ) : (
    <Countdown
      label={t('today.prayerIn', {prayer: formatTimeName(period.end.name, period.end.date)})}
      target={period.end.instant}
    />
  );

  return (
    <View style={[styles.hero, {paddingTop: insets.top}]}>
      <GradientFill gradient={period.skyPhase} />
      <DateHeader />
      {arcHeight >= MIN_ARC_HEIGHT ? (
        <SunArc period={period} width={Math.min(width, SIZE.maxContentWidth)} height={arcHeight}>
          {countdown}
        </SunArc>
      ) : (
        countdown
      )}
      {fast && (
        <Text
          variant="small"
          font="medium"
          color="onHeroAccent"
          maxScale={1.3}
          isCentered
          style={styles.fastTimes}>
          {t(fast.date > civilDate ? 'today.tomorrowFastTimes' : 'today.fastTimes', {
            suhoorEnd: formatTime(fast.suhoorEnd, calendar),
            iftar: formatTime(fast.iftar, calendar),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingBottom: CARD_OVERLAP + SPACING.sm,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  fastTimes: {minHeight: FAST_TIMES_HEIGHT, paddingHorizontal: SPACING.lg},
});
