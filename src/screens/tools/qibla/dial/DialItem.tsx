import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {toCartesian} from './dialGeometry';

interface DialItemProps {
  angleDeg: number;
  /** Distance from the dial's center, in points. */
  radius: number;
  headingDeg: SharedValue<number>;
  children: ReactNode;
}

/** Positions its child on the rotating dial, and counter-rotates it so that it stays upright. */
export function DialItem({angleDeg, radius, headingDeg, children}: DialItemProps): ReactElement {
  const {x, y} = toCartesian(angleDeg, radius);
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{translateX: x}, {translateY: y}, {rotate: `${headingDeg.get().toFixed(2)}deg`}],
  }));
  return <Animated.View style={[styles.item, uprightStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  item: {position: 'absolute'},
});
