import {toDegrees} from '../geography';
import type {GeomagneticField} from '../geomagneticField';
import type {MotionSample} from './motionSample';
import {
  calculateCrossProduct,
  calculateDotProduct,
  calculateMagnitude,
  type Vector,
} from './vector';

/** A calibrated phone indoors reads up to about 15% from the model. */
const INTENSITY_TOLERANCE_RATIO = 0.2;
const INCLINATION_TOLERANCE_DEG = 10;
export const INTERFERENCE_RAISE_DELAY_MS = 300;
/** A disturbed field passes through normal values as the user moves, with the heading still wrong. */
const INTERFERENCE_CLEAR_DELAY_MS = 2500;

interface InterferenceDetector {
  /** Returns true while there is interference. `up` is the upward unit vector in the phone's axes. */
  addSample: (sample: MotionSample, up: Vector) => boolean;
}

function isFieldAnomalous(measured: Vector, up: Vector, expected: GeomagneticField): boolean {
  const intensityRatio = calculateMagnitude(measured) / expected.intensityMicrotesla;
  const downward = -calculateDotProduct(measured, up);
  const horizontal = calculateMagnitude(calculateCrossProduct(measured, up));
  const inclinationDeg = toDegrees(Math.atan2(downward, horizontal));
  return (
    Math.abs(intensityRatio - 1) > INTENSITY_TOLERANCE_RATIO ||
    Math.abs(inclinationDeg - expected.inclinationDeg) > INCLINATION_TOLERANCE_DEG
  );
}

/** Compares the measured strength and dip with `expectedField`, debounced in both directions. */
export function createInterferenceDetector(expectedField: GeomagneticField): InterferenceDetector {
  let hasInterference = false;
  let changeStartMs: number | null = null;

  function addSample({timestampMs, magnetometer}: MotionSample, up: Vector): boolean {
    const isAnomalous = isFieldAnomalous(magnetometer, up, expectedField);
    if (isAnomalous === hasInterference) {
      changeStartMs = null;
      return hasInterference;
    }
    // Timestamps follow the wall clock, which can be set back.
    changeStartMs = Math.min(changeStartMs ?? timestampMs, timestampMs);
    const delayMs = isAnomalous ? INTERFERENCE_RAISE_DELAY_MS : INTERFERENCE_CLEAR_DELAY_MS;
    if (timestampMs - changeStartMs >= delayMs) {
      hasInterference = isAnomalous;
      changeStartMs = null;
    }
    return hasInterference;
  }

  return {addSample};
}
