import type {MotionSample} from '../domain/compass/motionSample';
import type {Unsubscribe} from './subscription';

export interface MotionObserver {
  /** Called up to 50 times a second, and not at all while the magnetometer is silent. */
  onSample: (sample: MotionSample) => void;
  /** Called if the phone has no magnetometer or no accelerometer. */
  onUnavailable: () => void;
}

export interface MotionSensors {
  /** The sensors run until the returned function is called. */
  subscribe: (observer: MotionObserver) => Unsubscribe;
}
