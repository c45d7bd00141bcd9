// PLACEHOLDER
import type {MotionSensors} from '../../src/services/motionSensors';

export type FakeMotionSensors = MotionSensors;

export function createFakeMotionSensors(): FakeMotionSensors {
  return {};
}
