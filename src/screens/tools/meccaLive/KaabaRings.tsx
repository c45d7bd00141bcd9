import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Kaaba} from '../../../components/artwork/Kaaba';
import {ARTWORK_COLORS, RADIUS} from '../../../theme';

// Ratios are relative to the width of the outer ring.
const HEIGHT_RATIO = 0.54;
const KAABA_SIZE_RATIO = 0.42;
const RING_HEIGHT_RATIO = 0.42;
const FLOOR_RINGS = [
  {scale: 1, opacity: 0.1},
  {scale: 0.84, opacity: 0.16},
  {scale: 0.68, opacity: 0.24},
  {scale: 0.52, opacity: 0.36},
];
const PULSE_PHASES = [0, 1 / 3, 2 / 3];
const PULSE_TIMING = {duration: 5400, easing: Easing.linear};

interface KaabaRingsProps {
  width: number;
  isPulsing?: boolean;
}

/** The Kaaba on the rings of its courtyard. */
export function KaabaRings({width, isPulsing = false}: KaabaRingsProps): ReactElement {
  const floorStyle = {width, height: width, bottom: (-width * (1 - RING_HEIGHT_RATIO)) / 2};
  return (
    <View aria-hidden style={[styles.scene, {width, height: width * HEIGHT_RATIO}]}>
      <View style={[styles.floor, floorStyle]}>
        {FLOOR_RINGS.map(({scale, opacity}) => (
          <View
            key={scale}
            style={[StyleSheet.absoluteFill, styles.floorRing, {opacity, transform: [{scale}]}]}
          />
        ))}
        {isPulsing && PULSE_PHASES.map(phase => <PulseRing key={phase} phase={phase} />)}
      </View>
      <Kaaba size={width * KAABA_SIZE_RATIO} />
    </View>
  );
}

/** `phase` is the ring's offset into the cycle, in [0, 1). */
function PulseRing({phase}: {phase: number}): ReactElement {
  const cycle = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => {
    const progress = (cycle.get() + phase) % 1;
    return {
      opacity: interpolate(progress, [0, 0.2, 1], [0, 0.8, 0]),
      transform: [{scale: interpolate(progress, [0, 1], [0.5, 1.25])}],
    };
  });

  useEffect(() => cycle.set(withRepeat(withTiming(1, PULSE_TIMING), -1)), [cycle]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.pulseRing, pulseStyle]} />;
}

const styles = StyleSheet.create({
  scene: {alignItems: 'center', pointerEvents: 'none'},
  floor: {position: 'absolute', transform: [{scaleY: RING_HEIGHT_RATIO}]},
  floorRing: {borderRadius: RADIUS.pill, backgroundColor: ARTWORK_COLORS.flameLight},
  pulseRing: {borderRadius: RADIUS.pill, borderWidth: 3, borderColor: ARTWORK_COLORS.glow},
});
