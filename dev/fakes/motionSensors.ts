import {millisecondsInSecond} from 'date-fns/constants';
import {calculateTurn} from '../../src/domain/compass/angles';
import type {MotionSample} from '../../src/domain/compass/motionSample';
import type {Coordinates} from '../../src/domain/geography';
import {getGeomagneticField} from '../../src/domain/geomagneticField';
import type {MotionObserver, MotionSensors} from '../../src/services/motionSensors';
import type {Unsubscribe} from '../../src/services/subscription';
import {LONDON} from '../scenarios/locations';
import {DEFAULT_NOW} from './clock';
import {SAMPLE_INTERVAL_MS, simulateSample} from './motionSimulation';

export const SENSOR_MODES = ['available', 'noGyroscope', 'silent', 'missing'] as const;

const MAX_STEP_DEG = 10;
const SAMPLES_PER_SECOND = millisecondsInSecond / SAMPLE_INTERVAL_MS;

export interface SensorConditions {
  mode: (typeof SENSOR_MODES)[number];
  /** Clockwise from true north. */
  headingDeg: number;
  tiltDeg: number;
  disturbanceMicrotesla: number;
}

export interface FakeMotionSensors extends MotionSensors {
  getConditions: () => SensorConditions;
  /** While the sensors run, the phone rotates to a new heading or tilt, and the gyroscope shows it. */
  setConditions: (changes: Partial<SensorConditions>) => void;
  isRunning: () => boolean;
}

function clampStep(stepDeg: number): number {
  return Math.max(-MAX_STEP_DEG, Math.min(MAX_STEP_DEG, stepDeg));
}

/** The sensors measure the magnetic field at `getPosition()`, or London's while it returns null. */
export function createFakeMotionSensors(
  getPosition: () => Coordinates | null = () => null,
): FakeMotionSensors {
  let conditions: SensorConditions = {
    mode: 'available',
    headingDeg: 78,
    tiltDeg: 15,
    disturbanceMicrotesla: 0,
  };
  let subscriptionCount = 0;

  function createSampleGenerator(): () => MotionSample {
    let {headingDeg, tiltDeg} = conditions;
    let timestampMs = 0;
    return () => {
      const headingStepDeg = clampStep(calculateTurn(headingDeg, conditions.headingDeg));
      const tiltStepDeg = clampStep(conditions.tiltDeg - tiltDeg);
      headingDeg += headingStepDeg;
      tiltDeg += tiltStepDeg;
      timestampMs += SAMPLE_INTERVAL_MS;
      const motion = {
        headingDeg,
        tiltDeg,
        headingRateDegPerS: headingStepDeg * SAMPLES_PER_SECOND,
        tiltRateDegPerS: tiltStepDeg * SAMPLES_PER_SECOND,
        disturbanceMicrotesla: conditions.disturbanceMicrotesla,
        hasGyroscope: conditions.mode !== 'noGyroscope',
      };
      const field = getGeomagneticField(getPosition() ?? LONDON, new Date(DEFAULT_NOW));
      return simulateSample(timestampMs, motion, field);
    };
  }

  function subscribe({onSample, onUnavailable}: MotionObserver): Unsubscribe {
    const generateSample = createSampleGenerator();
    const timer = setInterval(() => {
      const sample = generateSample();
      if (conditions.mode === 'missing') {
        onUnavailable();
      } else if (conditions.mode !== 'silent') {
        onSample(sample);
      }
    }, SAMPLE_INTERVAL_MS);
    subscriptionCount += 1;
    return () => {
      clearInterval(timer);
      subscriptionCount -= 1;
    };
  }

  return {
    subscribe,
    getConditions: () => conditions,
    setConditions: changes => {
      conditions = {...conditions, ...changes};
    },
    isRunning: () => subscriptionCount > 0,
  };
}
