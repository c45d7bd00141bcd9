import {useId, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Circle, Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';
import {DURATION_MS, GRADIENTS, useColors} from '../../../../theme';
import {DIAL_RADII} from './dialGeometry';
import {DialLayer} from './DialLayer';

const POINTER_PATH = 'M-9,-181H9L0,-165Z';

/** The parts that do not rotate: the face, the disc, the pointer and the gold ring. */
export function DialFace({size, isAligned}: {size: number; isAligned: boolean}): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const [startColor, endColor] = GRADIENTS.day;
  const ringStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isAligned ? 1 : 0, {duration: DURATION_MS.short}),
  }));
  return (
    <>
      <DialLayer size={size}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.15" y1="0" x2="0.85" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Circle r={DIAL_RADII.rim} fill={colors.surface} stroke={colors.border} strokeWidth={1.5} />
        <Circle r={DIAL_RADII.disc} fill={`url(#${gradientId})`} />
        <Path d={POINTER_PATH} fill={isAligned ? colors.accent : colors.primary} />
      </DialLayer>
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <DialLayer size={size}>
          <G fill="none" stroke={colors.accent}>
            <Circle r={DIAL_RADII.rim + 8} strokeWidth={16} strokeOpacity={0.1} />
            <Circle r={DIAL_RADII.rim + 4} strokeWidth={8} strokeOpacity={0.16} />
            <Circle r={DIAL_RADII.rim} strokeWidth={3} />
          </G>
        </DialLayer>
      </Animated.View>
    </>
  );
}
