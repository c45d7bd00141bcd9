import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {StarPattern} from '../../../../components/artwork/StarPattern';
import {LeftToRight} from '../../../../components/ui';
import {calculateTurn} from '../../../../domain/compass/angles';
import type {CompassReading} from '../../../../domain/compass/qiblaCompass';
import {useColors} from '../../../../theme';
import {KaabaMarker} from '../KaabaMarker';
import {DialFace} from './DialFace';
import {buildTicksPath, DIAL_RADII, DIAL_UNITS, listAngles} from './dialGeometry';
import {DialItem} from './DialItem';
import {DialLabel} from './DialLabel';
import {DialLayer} from './DialLayer';
import {Needle} from './Needle';
import {TurnArc} from './TurnArc';

const LABEL_STEP_DEG = 30;
const MINOR_TICKS_PATH = buildTicksPath(5, 6);
const MAJOR_TICKS_PATH = buildTicksPath(LABEL_STEP_DEG, 11);
const PATTERN_UNITS = 196;
const MARKER_UNITS = 48;
/** A label closer than this to the Qibla would show from under the Kaaba marker. */
const MARKER_CLEARANCE_DEG = 14;

interface CompassDialProps {
  size: number;
  bearingDeg: number;
  headingDeg: SharedValue<number>;
  status: CompassReading['status'];
}

/** Rotates on the UI thread, and is hidden from screen readers: the text beside it says the same. */
export const CompassDial = memo(function CompassDial({
  size,
  bearingDeg,
  headingDeg,
  status,
}: CompassDialProps): ReactElement {
  const colors = useColors();
  const scale = size / DIAL_UNITS;
  const labelAngles = listAngles(LABEL_STEP_DEG).filter(
    angleDeg => Math.abs(calculateTurn(angleDeg, bearingDeg)) > MARKER_CLEARANCE_DEG,
  );
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${(-headingDeg.get()).toFixed(2)}deg`}],
  }));

  return (
    <LeftToRight aria-hidden style={[styles.dial, {width: size, height: size}]}>
      <DialFace size={size} isAligned={status === 'aligned'} />
      {status === 'turning' && (
        <>
          <TurnArc size={size} bearingDeg={bearingDeg} headingDeg={headingDeg} sign={1} />
          <TurnArc size={size} bearingDeg={bearingDeg} headingDeg={headingDeg} sign={-1} />
        </>
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.rotatingLayer, rotationStyle]}>
        <StarPattern size={PATTERN_UNITS * scale} />
        <DialLayer size={size}>
          <Path d={MINOR_TICKS_PATH} stroke={colors.outline} strokeLinecap="round" />
          <Path d={MAJOR_TICKS_PATH} stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
        </DialLayer>
        {status !== 'starting' && (
          <>
            {labelAngles.map(angleDeg => (
              <DialItem
                key={angleDeg}
                angleDeg={angleDeg}
                radius={DIAL_RADII.labels * scale}
                headingDeg={headingDeg}>
                <DialLabel angleDeg={angleDeg} scale={scale} />
              </DialItem>
            ))}
            <Needle
              size={size}
              bearingDeg={bearingDeg}
              isDimmed={status === 'interference' || status === 'tilted'}
            />
            <DialItem
              angleDeg={bearingDeg}
              radius={DIAL_RADII.marker * scale}
              headingDeg={headingDeg}>
              <KaabaMarker size={MARKER_UNITS * scale} />
            </DialItem>
          </>
        )}
      </Animated.View>
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  // The corners of the rotated layer would otherwise widen the scrolling content.
  dial: {overflow: 'hidden'},
  rotatingLayer: {alignItems: 'center', justifyContent: 'center'},
});
