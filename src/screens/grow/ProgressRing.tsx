import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedProps, useDerivedValue, withTiming} from 'react-native-reanimated';
import {Circle} from 'react-native-svg';
import {Artwork} from '../../components/artwork/Artwork';
import {DURATION_MS, useColors} from '../../theme';

const RING_RADIUS = 46;
const STROKE_WIDTH = 7;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** In [0, 1]. */
  progress: number;
  size: number;
  children: ReactNode;
}

/** A progress ring around `children`, for use on a gradient. */
export function ProgressRing({progress, size, children}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const animatedProgress = useDerivedValue(() =>
    withTiming(progress, {duration: DURATION_MS.short}),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
  }));
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <Artwork
        width={size}
        viewBox="-50 -50 100 100"
        style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Circle r={RING_RADIUS} fill="none" stroke={colors.heroTint} strokeWidth={STROKE_WIDTH} />
        <AnimatedCircle
          r={RING_RADIUS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Artwork>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  startAtTop: {transform: [{rotate: '-90deg'}]},
});
