import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';
import {Artwork} from '../../../components/artwork/Artwork';
import {Lantern} from '../../../components/artwork/Lantern';
import {Text} from '../../../components/ui';
import type {ShareCard} from '../../../domain/tracker/shareCard';
import {useLocale} from '../../../hooks/useLocale';
import {ARTWORK_COLORS, SPACING, useColors} from '../../../theme';
import {formatDateRange, formatPercent} from '../trackerFormats';
import {CardCells} from './CardCells';

const RING_SIZE = 200;
const RING_RADIUS = 92;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function CardContent({type, achievement: {value}, details}: ShareCard): ReactElement {
  const locale = useLocale();
  const {t} = locale;
  const isStreak = type === 'streak';
  return (
    <>
      {isStreak && <Lantern height={164} />}
      {isStreak || details ? (
        <Figure text={isStreak ? String(value) : formatPercent(locale, value)} size={76} />
      ) : (
        <RateRing percent={value} />
      )}
      <Text variant="headline" size={22} color="onHero" maxScale={1} isCentered>
        {isStreak
          ? t('tracker.share.streakCaption', {count: value})
          : t('tracker.share.rateCaption')}
      </Text>
      <Text variant="small" color="onHeroMuted" maxScale={1} isCentered>
        {details
          ? formatDateRange(locale, details, 'dayMonth')
          : t(`tracker.share.footnotes.${type}`)}
      </Text>
      {details && !isStreak && <CardCells days={details.days} />}
    </>
  );
}

function Figure({text, size}: {text: string; size: number}): ReactElement {
  return (
    <Text variant="display" size={size} color="onHeroAccent" maxScale={1}>
      {text}
    </Text>
  );
}

function RateRing({percent}: {percent: number}): ReactElement {
  const colors = useColors();
  const locale = useLocale();
  return (
    <View style={styles.ring}>
      <Artwork width={RING_SIZE} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle r={RING_RADIUS} fill="none" stroke={colors.heroTint} strokeWidth={10} />
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={ARTWORK_COLORS.goldLight}
          strokeWidth={10}
          strokeLinecap="round"
          strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
          transform="rotate(-90)"
        />
      </Artwork>
      <Figure text={formatPercent(locale, percent)} size={58} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xxl,
  },
});
