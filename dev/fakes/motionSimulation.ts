import {GRAVITY_M_PER_S2, type MotionSample} from '../../src/domain/compass/motionSample';
import {addScaledVector, rotateVector, type Vector} from '../../src/domain/compass/vector';
import {toRadians} from '../../src/domain/geography';
import type {GeomagneticField} from '../../src/domain/geomagneticField';

export const SAMPLE_INTERVAL_MS = 20;

export interface SimulatedMotion {
  /** Clockwise from true north. */
  headingDeg: number;
  /** How far the top edge is raised. */
  tiltDeg?: number;
  /** How far the right edge is lowered. */
  rollDeg?: number;
  headingRateDegPerS?: number;
  tiltRateDegPerS?: number;
  /** An eastward field added to the earth's, as from a nearby magnet. */
  disturbanceMicrotesla?: number;
  hasGyroscope?: boolean;
}

/** Returns the field's east, north and up components. */
function toEarthVector({
  declinationDeg,
  inclinationDeg,
  intensityMicrotesla,
}: GeomagneticField): Vector {
  const horizontalIntensity = intensityMicrotesla * Math.cos(toRadians(inclinationDeg));
  return {
    x: horizontalIntensity * Math.sin(toRadians(declinationDeg)),
    y: horizontalIntensity * Math.cos(toRadians(declinationDeg)),
    z: -intensityMicrotesla * Math.sin(toRadians(inclinationDeg)),
  };
}

/** Returns what noiseless sensors read during `motion` in `field`. */
export function simulateSample(
  timestampMs: number,
  motion: SimulatedMotion,
  field: GeomagneticField,
): MotionSample {
  const {
    headingDeg,
    tiltDeg = 0,
    rollDeg = 0,
    headingRateDegPerS = 0,
    tiltRateDegPerS = 0,
    disturbanceMicrotesla = 0,
    hasGyroscope = true,
  } = motion;
  const applyRoll = (vector: Vector): Vector =>
    rotateVector(vector, {x: 0, y: -toRadians(rollDeg), z: 0});

  function toPhoneAxes(earthVector: Vector): Vector {
    const levelVector = rotateVector(earthVector, {x: 0, y: 0, z: toRadians(headingDeg)});
    return applyRoll(rotateVector(levelVector, {x: -toRadians(tiltDeg), y: 0, z: 0}));
  }

  const earthField = toEarthVector(field);
  const headingRate = toPhoneAxes({x: 0, y: 0, z: -toRadians(headingRateDegPerS)});
  const tiltAxis = applyRoll({x: 1, y: 0, z: 0});
  return {
    timestampMs,
    accelerometer: toPhoneAxes({x: 0, y: 0, z: GRAVITY_M_PER_S2}),
    magnetometer: toPhoneAxes({...earthField, x: earthField.x + disturbanceMicrotesla}),
    gyroscope: hasGyroscope
      ? addScaledVector(headingRate, tiltAxis, toRadians(tiltRateDegPerS))
      : null,
  };
}
