import {calculateMagnitude, type Vector} from './vector';

/** Android's axes: x to the right of the screen, y to its top, z out of it. */
export interface MotionSample {
  timestampMs: number;
  /** In m/s². A phone lying face up reads +9.81 on z. */
  accelerometer: Vector;
  /** In µT, with the phone's own field removed. */
  magnetometer: Vector;
  /** In rad/s, counterclockwise positive. Null on a phone without a gyroscope. */
  gyroscope: Vector | null;
}

export const GRAVITY_M_PER_S2 = 9.81;

function hasDirection(vector: Vector): boolean {
  const magnitude = calculateMagnitude(vector);
  return magnitude > 0 && Number.isFinite(magnitude);
}

/** Rejects non-finite values, and the zero vectors that a sensor reports while it starts. */
export function isValidSample({
  timestampMs,
  accelerometer,
  magnetometer,
  gyroscope,
}: MotionSample): boolean {
  return (
    Number.isFinite(timestampMs) &&
    hasDirection(accelerometer) &&
    hasDirection(magnetometer) &&
    (gyroscope === null || Number.isFinite(calculateMagnitude(gyroscope)))
  );
}
