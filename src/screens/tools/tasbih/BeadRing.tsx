import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {listBeads, type Bead, type BeadStatus} from '../../../domain/tasbih/beads';
import type {CounterValues} from '../../../domain/tasbih/counter';
import {RADIUS, useColors, type ColorName} from '../../../theme';

// Ratios are relative to the ring's size.
const CORD_DIAMETER_RATIO = 0.92;
const CORD_WIDTH_RATIO = 0.007;
const SPACER_DIAMETER_RATIO = 0.028;

const BEAD_APPEARANCE: Record<BeadStatus, {color: ColorName; diameterRatio: number}> = {
  pending: {color: 'border', diameterRatio: 0.062},
  counted: {color: 'primary', diameterRatio: 0.062},
  current: {color: 'accent', diameterRatio: 0.08},
  complete: {color: 'accent', diameterRatio: 0.066},
};

const BeadView = memo(function BeadView({
  angleDeg,
  status,
  isSpacer,
  ringSize,
}: Bead & {ringSize: number}): ReactElement {
  const {color, diameterRatio} = BEAD_APPEARANCE[status];
  const diameter = ringSize * (isSpacer ? SPACER_DIAMETER_RATIO : diameterRatio);
  const beadStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: useColors()[color],
    transform: [{rotate: `${angleDeg}deg`}, {translateY: (-ringSize * CORD_DIAMETER_RATIO) / 2}],
  };
  return <View style={[styles.circle, beadStyle]} />;
});

interface BeadRingProps extends CounterValues {
  size: number;
  children: ReactNode;
}

/** Beads are memoized views, not one SVG, so a tap updates two of them and redraws no bitmap. */
export function BeadRing({size, count, target, children}: BeadRingProps): ReactElement {
  const cordSize = size * (CORD_DIAMETER_RATIO + CORD_WIDTH_RATIO);
  const cordStyle = {
    width: cordSize,
    height: cordSize,
    borderWidth: size * CORD_WIDTH_RATIO,
    borderColor: useColors().border,
  };
  return (
    <View aria-hidden style={[styles.ring, {width: size, height: size}]}>
      <View style={[styles.circle, cordStyle]} />
      {listBeads({count, target}).map((bead, index) => (
        <BeadView key={index} {...bead} ringSize={size} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  circle: {position: 'absolute', borderRadius: RADIUS.pill},
});
