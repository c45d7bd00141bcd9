import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {GRADIENTS, type GradientName} from '../../theme';

/** Covers its parent, which clips it with `overflow: 'hidden'` if rounded. */
export function GradientFill({gradient = 'day'}: {gradient?: GradientName}): ReactElement {
  const gradientId = useId();
  const [startColor, endColor] = GRADIENTS[gradient];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, {backgroundColor: startColor}]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0.15" y1="0" x2="0.85" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
