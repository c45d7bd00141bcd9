import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Circle, G, Path} from 'react-native-svg';
import {GradientFill} from '../../../../components/ui';
import {DURATION_MS, RADIUS, useColors} from '../../../../theme';
import {DIAL_RADII, DIAL_UNITS} from './dialGeometry';
import {DialLayer} from './DialLayer';

const POINTER_PATH = 'M-9,-181H9L0,-165Z';

/** The parts that do not rotate: the face, the disc, the pointer and the gold ring. */
export function DialFace({size, isAligned}: {size: number; isAligned: boolean}): ReactElement {
  const colors = useColors();
  const discMargin = size / 2 - (size * DIAL_RADII.disc) / DIAL_UNITS;
  const ringStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isAligned ? 1 : 0, {duration: DURATION_MS.short}),
  }));
  return (
    <>
      <DialLayer size={size}>
        <Circle r={DIAL_RADII.rim} fill={colors.surface} stroke={colors.border} strokeWidth={1.5} />
        <Path d={POINTER_PATH} fill={isAligned ? colors.accent : colors.primary} />
      </DialLayer>
      <View style={[styles.disc, {margin: discMargin}]}>
        <GradientFill />
      </View>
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

const styles = StyleSheet.create({
  disc: {flex: 1, borderRadius: RADIUS.pill, overflow: 'hidden'},
});
