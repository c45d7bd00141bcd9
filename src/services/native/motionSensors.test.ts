// Only the native modules are mocked, so the library's own subscription logic runs.
const SENSOR_NAMES = ['Accelerometer', 'Gyroscope', 'Magnetometer'];
const FIELD = {x: 5, y: 20, z: -40};
const GRAVITY = {x: 0, y: 0, z: 9.81};
const ROTATION_RATE = {x: 0.1, y: 0.2, z: 0.3};

function createDevice({platform = 'android', missingSensor = null} = {}) {
  jest.resetModules();
  const {DeviceEventEmitter, NativeModules, Platform} = jest.requireActual('react-native');
  Platform.OS = platform;
  const intervalByRunningSensor = new Map();
  for (const name of SENSOR_NAMES) {
    let intervalMs = 0;
    NativeModules[`RNSensors${name}`] = {
      isAvailable: () =>
        name === missingSensor ? Promise.reject(new Error(`No ${name} found`)) : Promise.resolve(),
      setUpdateInterval: value => (intervalMs = value),
      startUpdates: () => intervalByRunningSensor.set(name, intervalMs),
      stopUpdates: () => intervalByRunningSensor.delete(name),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    };
  }
  const motionSensors = jest.requireActual('./motionSensors').createNativeMotionSensors();
  const observer = {onSample: jest.fn(), onUnavailable: jest.fn()};
  return {
    ...observer,
    intervalByRunningSensor,
    subscribe: () => motionSensors.subscribe(observer),
    emitReading: (name, vector, timestamp = 1000) =>
      DeviceEventEmitter.emit(`RNSensors${name}`, {...vector, timestamp}),
  };
}

async function startSensors(options) {
  const device = createDevice(options);
  const unsubscribe = device.subscribe();
  await jest.advanceTimersByTimeAsync(0);
  return {...device, unsubscribe};
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('samples', () => {
  test('Android readings keep their units and signs', async () => {
    const {emitReading, onSample} = await startSensors();
    emitReading('Magnetometer', FIELD);
    emitReading('Gyroscope', ROTATION_RATE);
    emitReading('Accelerometer', GRAVITY);
    expect(onSample.mock.calls).toEqual([
      [{timestampMs: 1000, accelerometer: GRAVITY, magnetometer: FIELD, gyroscope: ROTATION_RATE}],
    ]);
  });

  test('iOS acceleration, in g with the opposite sign, is multiplied by -9.81', async () => {
    const {emitReading, onSample} = await startSensors({platform: 'ios'});
    emitReading('Magnetometer', FIELD);
    emitReading('Gyroscope', ROTATION_RATE);
    emitReading('Accelerometer', {x: 0.5, y: -0.5, z: -1});
    expect(onSample).toHaveBeenCalledWith({
      timestampMs: 1000,
      accelerometer: {x: -4.905, y: 4.905, z: 9.81},
      magnetometer: FIELD,
      gyroscope: ROTATION_RATE,
    });
  });

  test('none is emitted before the magnetometer reports', async () => {
    const {emitReading, onSample} = await startSensors();
    emitReading('Accelerometer', GRAVITY);
    expect(onSample).not.toHaveBeenCalled();
  });

  test('none is emitted once the field reading is over 500 ms old', async () => {
    const {emitReading, onSample} = await startSensors();
    emitReading('Magnetometer', FIELD, 1000);
    emitReading('Accelerometer', GRAVITY, 1500);
    emitReading('Accelerometer', GRAVITY, 1501);
    expect(onSample.mock.calls.map(([sample]) => sample.timestampMs)).toEqual([1500]);
  });

  test('a phone without a gyroscope gives samples whose gyroscope is null', async () => {
    const {emitReading, onSample, onUnavailable} = await startSensors({missingSensor: 'Gyroscope'});
    emitReading('Magnetometer', FIELD);
    emitReading('Accelerometer', GRAVITY);
    expect(onSample).toHaveBeenCalledWith(expect.objectContaining({gyroscope: null}));
    expect(onUnavailable).not.toHaveBeenCalled();
  });
});

describe('lifecycle', () => {
  test('every sensor starts at 50 Hz, below the 200 Hz limit of Android 12', async () => {
    const {intervalByRunningSensor} = await startSensors();
    expect([...intervalByRunningSensor.values()]).toEqual([20, 20, 20]);
  });

  test.each(['Magnetometer', 'Accelerometer'])(
    'a missing %s is reported to each subscription',
    async missingSensor => {
      const {onUnavailable, subscribe, unsubscribe} = await startSensors({missingSensor});
      unsubscribe();
      subscribe();
      await jest.advanceTimersByTimeAsync(0);
      expect(onUnavailable).toHaveBeenCalledTimes(2);
    },
  );

  test('unsubscribing stops every sensor', async () => {
    const {emitReading, intervalByRunningSensor, unsubscribe} = await startSensors();
    SENSOR_NAMES.forEach(name => emitReading(name, FIELD));
    unsubscribe();
    expect(intervalByRunningSensor.size).toBe(0);
  });

  test('unsubscribing during the availability check stops each sensor at its first reading', async () => {
    const {emitReading, intervalByRunningSensor, onSample, subscribe} = createDevice();
    const unsubscribe = subscribe();
    unsubscribe();
    await jest.advanceTimersByTimeAsync(0);
    ['Magnetometer', 'Gyroscope', 'Accelerometer'].forEach(name => emitReading(name, FIELD));
    expect(intervalByRunningSensor.size).toBe(0);
    expect(onSample).not.toHaveBeenCalled();
  });

  test('unsubscribing during the availability check stops a silent sensor', async () => {
    const {intervalByRunningSensor, subscribe} = createDevice();
    const unsubscribe = subscribe();
    unsubscribe();
    await jest.advanceTimersByTimeAsync(2000);
    expect(intervalByRunningSensor.size).toBe(0);
  });

  test('a deferred stop leaves the sensors of a later subscription running', async () => {
    const {intervalByRunningSensor, subscribe} = createDevice();
    const unsubscribe = subscribe();
    unsubscribe();
    subscribe();
    await jest.advanceTimersByTimeAsync(2000);
    expect(intervalByRunningSensor.size).toBe(3);
  });
});
