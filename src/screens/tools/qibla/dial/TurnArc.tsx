import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {Circle, Path} from 'react-native-svg';
import {calculateTurn} from '../../../../domain/compass/angles';
import {useColors} from '../../../../theme';
import {DIAL_RADII} from './dialGeometry';
import {DialLayer} from './DialLayer';

const ARC_WIDTH = 5;
const {rim: RIM_RADIUS} = DIAL_RADII;
const LEFT_SEMICIRCLE_PATH = `M0,${-RIM_RADIUS}A${RIM_RADIUS},${RIM_RADIUS} 0 0 0 0,${RIM_RADIUS}`;

interface TurnArcProps {
  size: number;
  bearingDeg: number;
  headingDeg: SharedValue<number>;
  /** 1 draws a clockwise turn, and -1 a counterclockwise one. */
  sign: 1 | -1;
}

/**
 * The arc from the pointer to the Kaaba. A semicircle rotates into a clipped half of the dial,
 * because a transform, unlike an animated path, needs no SVG redraw.
 */
export function TurnArc({size, bearingDeg, headingDeg, sign}: TurnArcProps): ReactElement {
  const colors = useColors();
  const rotationStyle = useAnimatedStyle(() => {
    const sweepDeg = Math.max(0, sign * calculateTurn(headingDeg.get(), bearingDeg));
    return {transform: [{rotate: `${sweepDeg.toFixed(2)}deg`}]};
  });
  return (
    <View style={[StyleSheet.absoluteFill, {transform: [{scaleX: sign}]}]}>
      <View style={styles.clip}>
        <Animated.View style={[{width: size, height: size}, rotationStyle]}>
          <DialLayer size={size}>
            <Path
              d={LEFT_SEMICIRCLE_PATH}
              fill="none"
              stroke={colors.accent}
              strokeWidth={ARC_WIDTH}
            />
            <Circle cy={-RIM_RADIUS} r={ARC_WIDTH / 2} fill={colors.accent} />
          </DialLayer>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {width: '50%', alignSelf: 'flex-end', alignItems: 'flex-end', overflow: 'hidden'},
});
