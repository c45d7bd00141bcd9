// A complementary filter: the gyroscope rotates the gravity and field vectors from one sample to
// the next, and the accelerometer and magnetometer slowly correct them.
import {millisecondsInSecond} from 'date-fns/constants';
import type {MotionSample} from './motionSample';
import {
  addScaledVector,
  calculateCrossProduct,
  calculateMagnitude,
  interpolateVectors,
  normalizeVector,
  rotateVector,
  scaleVector,
  ZERO_VECTOR,
  type Vector,
} from './vector';

/** Spans several strides, so that the acceleration of walking averages to zero. */
const FUSION_TIME_CONSTANT_S = 3;
const BIAS_TIME_CONSTANT_S = 25;
/** At rest the measurements have no motion error, so every correction is this much faster. */
const REST_SPEEDUP = 5;
const REST_RATE_RAD_PER_S = 0.08;

/** Without a gyroscope, smoothing is lag. Tilt changes more slowly than heading does. */
const UNAIDED_GRAVITY_TIME_CONSTANT_S = 0.25;
const UNAIDED_FIELD_TIME_CONSTANT_S = 0.1;

/** A measured field this far from the gyroscope's prediction is an outlier. */
const OUTLIER_RESIDUAL_MICROTESLA = 10;
const MAX_OUTLIER_DURATION_S = 2;
/** Across a longer gap the rotation is unknown. */
const MAX_SAMPLE_GAP_S = 0.3;

/** Both in the phone's axes. `gravity` points up, as the accelerometer reads it. */
interface ReferenceVectors {
  gravity: Vector;
  field: Vector;
}

export interface Attitude extends ReferenceVectors {
  startMs: number;
  timestampMs: number;
  gyroscopeBias: Vector;
  sampleCount: number;
  outlierDurationS: number;
}

/** Returns the horizontal unit vector towards magnetic east, in the phone's axes. */
export function calculateEast({gravity, field}: ReferenceVectors): Vector {
  return normalizeVector(calculateCrossProduct(field, gravity));
}

function initializeAttitude(sample: MotionSample, gyroscopeBias: Vector): Attitude {
  const {timestampMs, accelerometer: gravity, magnetometer: field} = sample;
  return {
    startMs: timestampMs,
    timestampMs,
    gravity,
    field,
    gyroscopeBias,
    sampleCount: 1,
    outlierDurationS: 0,
  };
}

/** The Cauchy weight: 1 at zero, 0.5 at `scale`, and tending to 0 beyond it. */
function calculateWeight(value: number, scale: number): number {
  return 1 / (1 + (value / scale) ** 2);
}

/** A low-pass gain that starts as a running mean, so the first sample's error does not persist. */
function calculateGain(elapsedS: number, timeConstantS: number, sampleCount: number): number {
  return Math.max(1 / sampleCount, 1 - Math.exp(-elapsedS / timeConstantS));
}

/** Returns the small rotation, in tilt and in heading, that takes `predicted` to `corrected`. */
function calculateCorrection(predicted: ReferenceVectors, corrected: ReferenceVectors): Vector {
  const tilt = calculateCrossProduct(
    normalizeVector(predicted.gravity),
    normalizeVector(corrected.gravity),
  );
  const heading = calculateCrossProduct(
    calculateEast({gravity: corrected.gravity, field: predicted.field}),
    calculateEast(corrected),
  );
  return addScaledVector(tilt, heading, 1);
}

function smoothSample(previous: Attitude, sample: MotionSample, elapsedS: number): Attitude {
  const sampleCount = previous.sampleCount + 1;
  const gravityGain = calculateGain(elapsedS, UNAIDED_GRAVITY_TIME_CONSTANT_S, sampleCount);
  const fieldGain = calculateGain(elapsedS, UNAIDED_FIELD_TIME_CONSTANT_S, sampleCount);
  return {
    ...previous,
    timestampMs: sample.timestampMs,
    gravity: interpolateVectors(previous.gravity, sample.accelerometer, gravityGain),
    field: interpolateVectors(previous.field, sample.magnetometer, fieldGain),
    sampleCount,
  };
}

function fuseSample(
  previous: Attitude,
  sample: MotionSample,
  gyroscope: Vector,
  elapsedS: number,
): Attitude {
  // Vectors fixed to the earth rotate opposite to the phone.
  const rotation = scaleVector(addScaledVector(gyroscope, previous.gyroscopeBias, -1), -elapsedS);
  const predicted = {
    gravity: rotateVector(previous.gravity, rotation),
    field: rotateVector(previous.field, rotation),
  };

  const sampleCount = previous.sampleCount + 1;
  const restWeight = calculateWeight(calculateMagnitude(gyroscope), REST_RATE_RAD_PER_S);
  const speedup = 1 + (REST_SPEEDUP - 1) * restWeight;
  const gain = calculateGain(elapsedS, FUSION_TIME_CONSTANT_S / speedup, sampleCount);
  const residual = calculateMagnitude(addScaledVector(sample.magnetometer, predicted.field, -1));
  const fieldWeight = calculateWeight(residual, OUTLIER_RESIDUAL_MICROTESLA) ** 2;
  const gravity = interpolateVectors(predicted.gravity, sample.accelerometer, gain);
  const field = interpolateVectors(predicted.field, sample.magnetometer, gain * fieldWeight);

  const correction = calculateCorrection(predicted, {gravity, field});
  const biasGain = (speedup * fieldWeight) / BIAS_TIME_CONSTANT_S;
  const isOutlier = residual > OUTLIER_RESIDUAL_MICROTESLA;
  return {
    startMs: previous.startMs,
    timestampMs: sample.timestampMs,
    gravity,
    field,
    gyroscopeBias: addScaledVector(previous.gyroscopeBias, correction, biasGain),
    sampleCount,
    outlierDurationS: isOutlier ? previous.outlierDurationS + elapsedS : 0,
  };
}

/** Outliers that persist, or outlast the samples before them, mean that the estimate is wrong. */
function hasDiverged({startMs, timestampMs, outlierDurationS}: Attitude): boolean {
  const ageS = (timestampMs - startMs) / millisecondsInSecond;
  return outlierDurationS > Math.min(MAX_OUTLIER_DURATION_S, ageS / 2);
}

/** `sample` must satisfy `isValidSample`. `previous` is null for the first sample. */
export function updateAttitude(previous: Attitude | null, sample: MotionSample): Attitude {
  if (!previous) {
    return initializeAttitude(sample, ZERO_VECTOR);
  }
  const elapsedS = (sample.timestampMs - previous.timestampMs) / millisecondsInSecond;
  const isContinuous = elapsedS >= 0 && elapsedS <= MAX_SAMPLE_GAP_S;
  if (!isContinuous || hasDiverged(previous)) {
    return initializeAttitude(sample, previous.gyroscopeBias);
  }
  return sample.gyroscope
    ? fuseSample(previous, sample, sample.gyroscope, elapsedS)
    : smoothSample(previous, sample, elapsedS);
}
