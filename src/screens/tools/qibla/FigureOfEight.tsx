import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Polygon} from 'react-native-svg';
import {Artwork} from '../../../components/artwork/Artwork';
import {createThemedStyles, useColors} from '../../../theme';

const WIDTH = 76;
const HEIGHT = 56;
const VIEW_BOX = `${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`;
const AMPLITUDE = {x: 28, y: 13};
const MAX_ROTATION_DEG = 25;
const TRACK_POINT_COUNT = 60;
const LOOP_TIMING = {duration: 2800, easing: Easing.linear};

/** A 1:2 Lissajous curve. `progress` runs from 0 to 1 over one loop. */
function calculateTrackPoint(progress: number): {x: number; y: number} {
  'worklet';
  const phaseRad = 2 * Math.PI * progress;
  return {x: AMPLITUDE.x * Math.sin(phaseRad), y: AMPLITUDE.y * Math.sin(2 * phaseRad)};
}

const TRACK_POINTS = Array.from({length: TRACK_POINT_COUNT}, (_, index) => {
  const {x, y} = calculateTrackPoint(index / TRACK_POINT_COUNT);
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}).join(' ');

/** A phone that traces the calibration movement. With reduced motion it stays at the center. */
export function FigureOfEight(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, LOOP_TIMING), -1)), [progress]);
  const motionStyle = useAnimatedStyle(() => {
    const {x, y} = calculateTrackPoint(progress.get());
    const rotationDeg = (MAX_ROTATION_DEG * x) / AMPLITUDE.x;
    return {
      transform: [{translateX: x}, {translateY: y}, {rotate: `${rotationDeg.toFixed(2)}deg`}],
    };
  });

  return (
    <View style={styles.figure}>
      <Artwork width={WIDTH} height={HEIGHT} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Polygon
          points={TRACK_POINTS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Artwork>
      <Animated.View style={[styles.phone, motionStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  figure: {width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center'},
  phone: {
    width: 15,
    height: 25,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderRadius: 4,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
