import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {HeroCard} from '../../components/ui';
import type {AsrSchool} from '../../domain/prayerTimes';
import {ARTWORK_COLORS} from '../../theme';

// The origin is the foot of the post.
const POST_HEIGHT = 52;
const NOON_SHADOW_LENGTH = 28;
const SUN_X = -52;
const SHADOW_FACTORS: Record<AsrSchool, number> = {Shafi: 1, Hanafi: 2};

/** A post's shadow at Asr: its noon length, then one gold segment for each height of the post. */
export function ShadowDiagram({asrSchool}: {asrSchool: AsrSchool}): ReactElement {
  const shadowFactor = SHADOW_FACTORS[asrSchool];
  const shadowLength = NOON_SHADOW_LENGTH + shadowFactor * POST_HEIGHT;
  const sunY = POST_HEIGHT * (SUN_X / shadowLength - 1);
  return (
    <HeroCard aria-hidden pattern="none" style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-130 -114 330 132">
          <Path d="M-110 0H180" stroke={ARTWORK_COLORS.line} strokeOpacity={0.3} />
          <Path
            d={`M${SUN_X} ${sunY}L${shadowLength} 0`}
            stroke={ARTWORK_COLORS.glow}
            strokeWidth={1.5}
            strokeDasharray="1 5"
            strokeLinecap="round"
          />
          <Circle cx={SUN_X} cy={sunY} r={20} fill={ARTWORK_COLORS.glow} opacity={0.2} />
          <Circle cx={SUN_X} cy={sunY} r={11} fill={ARTWORK_COLORS.glow} />
          <Path d={`M-6 6V${-POST_HEIGHT}H0V6Z`} fill={ARTWORK_COLORS.line} />
          <Rect width={NOON_SHADOW_LENGTH} height={6} fill={ARTWORK_COLORS.line} opacity={0.4} />
          <Path
            d={`M${shadowLength} 3H${NOON_SHADOW_LENGTH}`}
            stroke={ARTWORK_COLORS.goldLight}
            strokeWidth={6}
            strokeDasharray={[POST_HEIGHT - 2, 2]}
          />
        </Svg>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {aspectRatio: 330 / 132},
});
