import {normalizeBearing} from './compass/angles';
import {calculateEast, updateAttitude, type Attitude} from './compass/attitude';
import {isValidSample, type MotionSample} from './compass/motionSample';
import {calculateCrossProduct, normalizeVector, ZERO_VECTOR, type Vector} from './compass/vector';
import {toDegrees} from './geography';

interface HeadingFilter {
  /**
   * Returns the magnetic heading of the phone's top edge, in [0, 360). An invalid sample repeats
   * the previous heading, which is 0 until the first valid one.
   */
  addSample: (sample: MotionSample) => number;
  /** Returns the upward unit vector in the phone's axes, or zero until the first valid sample. */
  getUpVector: () => Vector;
}

export function createHeadingFilter(): HeadingFilter {
  let attitude: Attitude | null = null;
  let up = ZERO_VECTOR;
  let headingDeg = 0;

  function addSample(sample: MotionSample): number {
    if (isValidSample(sample)) {
      attitude = updateAttitude(attitude, sample);
      up = normalizeVector(attitude.gravity);
      const east = calculateEast(attitude);
      const north = calculateCrossProduct(up, east);
      headingDeg = normalizeBearing(toDegrees(Math.atan2(east.y, north.y)));
    }
    return headingDeg;
  }

  return {addSample, getUpVector: () => up};
}
