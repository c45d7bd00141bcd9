import {toRadians} from '../geography';
import type {GeomagneticField} from '../geomagneticField';
import {createHeadingFilter} from '../headingFilter';
import {calculateTurn, normalizeBearing} from './angles';
import {createInterferenceDetector, INTERFERENCE_RAISE_DELAY_MS} from './interferenceDetector';
import {isValidSample, type MotionSample} from './motionSample';

const ALIGNMENT_LIMITS_DEG = {enter: 3, exit: 6};
const TILT_LIMITS_DEG = {enter: 60, exit: 50};

export interface CompassTarget {
  /** The Qibla, clockwise from true north. */
  bearingDeg: number;
  /** The model's field at the user's location. */
  field: GeomagneticField;
}

export interface CompassReading {
  status: 'starting' | 'interference' | 'tilted' | 'turning' | 'aligned';
  /** Clockwise from true north, in [0, 360). */
  headingDeg: number;
}

interface QiblaCompass {
  /** Returns null for an invalid sample. */
  addSample: (sample: MotionSample) => CompassReading | null;
}

export function createQiblaCompass({bearingDeg, field}: CompassTarget): QiblaCompass {
  const interferenceDetector = createInterferenceDetector(field);
  let filter = createHeadingFilter();
  let status: CompassReading['status'] = 'starting';
  let startMs: number | null = null;

  function classifyPose(headingDeg: number): CompassReading['status'] {
    const tiltLimitDeg = TILT_LIMITS_DEG[status === 'tilted' ? 'exit' : 'enter'];
    if (filter.getUpVector().z < Math.cos(toRadians(tiltLimitDeg))) {
      return 'tilted';
    }
    const alignmentLimitDeg = ALIGNMENT_LIMITS_DEG[status === 'aligned' ? 'exit' : 'enter'];
    const turnDeg = calculateTurn(headingDeg, bearingDeg);
    return Math.abs(turnDeg) <= alignmentLimitDeg ? 'aligned' : 'turning';
  }

  function addSample(sample: MotionSample): CompassReading | null {
    if (!isValidSample(sample)) {
      return null;
    }
    startMs = Math.min(startMs ?? sample.timestampMs, sample.timestampMs);
    let magneticHeadingDeg = filter.addSample(sample);
    const hasInterference = interferenceDetector.addSample(sample, filter.getUpVector());
    if (status === 'interference' && !hasInterference) {
      // The filter's state still holds the disturbed field.
      filter = createHeadingFilter();
      magneticHeadingDeg = filter.addSample(sample);
    }
    const headingDeg = normalizeBearing(magneticHeadingDeg + field.declinationDeg);
    if (hasInterference) {
      status = 'interference';
    } else if (sample.timestampMs - startMs >= INTERFERENCE_RAISE_DELAY_MS) {
      // Any earlier, the detector could not yet have reported a disturbed field.
      status = classifyPose(headingDeg);
    }
    return {status, headingDeg};
  }

  return {addSample};
}
