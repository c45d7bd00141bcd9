import {Platform} from 'react-native';
import sensors, {setUpdateIntervalForType, type SensorData} from 'react-native-sensors';
import {GRAVITY_M_PER_S2} from '../../domain/compass/motionSample';
import {scaleVector, type Vector} from '../../domain/compass/vector';
import type {MotionObserver, MotionSensors} from '../motionSensors';
import {combineSubscriptions, type Unsubscribe} from '../subscription';

/** The library's default is the fastest rate, and Android 12 refuses more than 200 Hz. */
const UPDATE_INTERVAL_MS = 20;
const MAX_READING_AGE_MS = 500;
const AVAILABILITY_CHECK_TIMEOUT_MS = 2000;

/** Calls `onReading` with each reading, or once with null if the phone lacks the sensor. */
function subscribeToSensor(
  type: 'accelerometer' | 'gyroscope' | 'magnetometer',
  onReading: (reading: SensorData | null) => void,
): Unsubscribe {
  let hasResponded = false;
  let listener = onReading;

  function handleResponse(reading: SensorData | null): void {
    hasResponded = true;
    listener(reading);
  }

  setUpdateIntervalForType(type, UPDATE_INTERVAL_MS);
  // The library's only error is that the sensor is not available.
  const subscription = sensors[type].subscribe({
    next: handleResponse,
    error: () => handleResponse(null),
  });

  return () => {
    if (hasResponded) {
      subscription.unsubscribe();
      return;
    }
    // Unsubscribing during the library's availability check leaves the sensor running. The first
    // reading proves that the check has ended; the timeout covers a sensor that stays silent.
    listener = () => subscription.unsubscribe();
    setTimeout(() => subscription.unsubscribe(), AVAILABILITY_CHECK_TIMEOUT_MS);
  };
}

function getRecentVector(reading: SensorData | null, timestampMs: number): Vector | null {
  return reading && timestampMs - reading.timestamp <= MAX_READING_AGE_MS
    ? {x: reading.x, y: reading.y, z: reading.z}
    : null;
}

/** Emits one sample per accelerometer reading, with the latest readings of the other two sensors. */
function subscribeToMotion({onSample, onUnavailable}: MotionObserver): Unsubscribe {
  // iOS reports acceleration in g, with the opposite sign. Its other units and axes are Android's.
  const accelerationScale = Platform.OS === 'ios' ? -GRAVITY_M_PER_S2 : 1;
  let field: SensorData | null = null;
  let rotationRate: SensorData | null = null;

  function emitSample(acceleration: SensorData): void {
    const timestampMs = acceleration.timestamp;
    const magnetometer = getRecentVector(field, timestampMs);
    if (magnetometer) {
      onSample({
        timestampMs,
        accelerometer: scaleVector(acceleration, accelerationScale),
        magnetometer,
        gyroscope: getRecentVector(rotationRate, timestampMs),
      });
    }
  }

  return combineSubscriptions([
    subscribeToSensor('gyroscope', reading => {
      rotationRate = reading;
    }),
    subscribeToSensor('magnetometer', reading => {
      field = reading;
      if (!reading) {
        onUnavailable();
      }
    }),
    subscribeToSensor('accelerometer', reading =>
      reading ? emitSample(reading) : onUnavailable(),
    ),
  ]);
}

export function createNativeMotionSensors(): MotionSensors {
  return {subscribe: subscribeToMotion};
}
