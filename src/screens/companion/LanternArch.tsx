import {useEffect, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {Lantern} from '../../components/artwork/Lantern';
import {GradientFill, Icon} from '../../components/ui';
import {createThemedStyles, DURATION_MS, RADIUS} from '../../theme';

const ARCH_WIDTH = 76;
const PULSE_SCALE = 1.12;
const PULSE_TIMING = {duration: DURATION_MS.short};

/** The lantern pulses when `litPaneCount` increases. Its badge shows that it can be tapped. */
export function LanternArch({litPaneCount}: {litPaneCount: number}): ReactElement {
  const styles = useStyles();
  const previousCount = useRef(litPaneCount);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  useEffect(() => {
    if (litPaneCount > previousCount.current) {
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    }
    previousCount.current = litPaneCount;
  }, [litPaneCount, scale]);

  return (
    <View style={styles.frame}>
      <View style={styles.arch}>
        <GradientFill />
        <Animated.View style={pulseStyle}>
          <Lantern height={84} litPaneCount={litPaneCount} />
        </Animated.View>
      </View>
      <View style={styles.badge}>
        <Icon name="heart" size={12} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {width: ARCH_WIDTH},
  arch: {
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
    borderTopLeftRadius: ARCH_WIDTH / 2,
    borderTopRightRadius: ARCH_WIDTH / 2,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    end: -5,
    bottom: -4,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
