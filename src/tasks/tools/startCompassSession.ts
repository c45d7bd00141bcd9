import {calculateTurn, roundBearing} from '../../domain/compass/angles';
import type {MotionSample} from '../../domain/compass/motionSample';
import {
  createQiblaCompass,
  type CompassReading,
  type CompassTarget,
} from '../../domain/compass/qiblaCompass';
import type {MotionSensors} from '../../services/motionSensors';
import type {Unsubscribe} from '../../services/subscription';

const STATE_INTERVAL_MS = 200;
const SILENCE_TIMEOUT_MS = 3000;

/** The values shown as text. Angles are whole degrees, and `turnDeg` is clockwise positive. */
export interface CompassState {
  status: CompassReading['status'] | 'silent' | 'unavailable';
  headingDeg: number;
  turnDeg: number;
}

export const INITIAL_COMPASS_STATE: CompassState = {status: 'starting', headingDeg: 0, turnDeg: 0};

interface CompassListener {
  /** Called for each sample. The heading is unwrapped: 359° is followed by 360°, not by 0°. */
  onHeading: (unwrappedHeadingDeg: number) => void;
  /** Called every STATE_INTERVAL_MS. */
  onState: (state: CompassState) => void;
}

export function startCompassSession(
  motionSensors: MotionSensors,
  target: CompassTarget,
  {onHeading, onState}: CompassListener,
): Unsubscribe {
  let compass = createQiblaCompass(target);
  let status = INITIAL_COMPASS_STATE.status;
  let unwrappedHeadingDeg = 0;
  let silenceMs = 0;

  function handleSample(sample: MotionSample): void {
    if (status === 'silent') {
      compass = createQiblaCompass(target);
    }
    const reading = compass.addSample(sample);
    if (reading) {
      status = reading.status;
      silenceMs = 0;
      unwrappedHeadingDeg += calculateTurn(unwrappedHeadingDeg, reading.headingDeg);
      onHeading(unwrappedHeadingDeg);
    }
  }

  function publishState(): void {
    silenceMs += STATE_INTERVAL_MS;
    if (silenceMs >= SILENCE_TIMEOUT_MS && status !== 'unavailable') {
      status = 'silent';
    }
    // Rounded before the subtraction, so that the three angles on the screen add up.
    const headingDeg = roundBearing(unwrappedHeadingDeg);
    onState({
      status,
      headingDeg,
      turnDeg: calculateTurn(headingDeg, roundBearing(target.bearingDeg)),
    });
  }

  const timer = setInterval(publishState, STATE_INTERVAL_MS);
  const unsubscribe = motionSensors.subscribe({
    onSample: handleSample,
    onUnavailable: () => {
      status = 'unavailable';
    },
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
