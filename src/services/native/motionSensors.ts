// PLACEHOLDER
import type {MotionSensors} from '../motionSensors';

export function createNativeMotionSensors(): MotionSensors {
  return {};
}
