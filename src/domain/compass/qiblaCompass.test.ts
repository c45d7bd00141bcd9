import {buildSamples, TEST_FIELD} from '../../../dev/testing/motionSamples';
import {createQiblaCompass} from './qiblaCompass';
import {ZERO_VECTOR} from './vector';

const TARGET = {bearingDeg: 1, field: TEST_FIELD};
const ALIGNED = {durationMs: 2000, headingDeg: 1, hasGyroscope: false};

/** Each segment lists only its differences from a phone held flat towards the Qibla. */
function listReadings(segments, target = TARGET) {
  const samples = buildSamples(...segments.map(segment => ({...ALIGNED, ...segment})));
  return samples.map(createQiblaCompass(target).addSample);
}

function getFinalStatus(...segments) {
  return listReadings(segments).at(-1).status;
}

test('the heading is corrected to true north', () => {
  const field = {declinationDeg: -26.9, inclinationDeg: -64, intensityMicrotesla: 25};
  const facingMagneticNorth = {
    timestampMs: 0,
    accelerometer: {x: 0, y: 0, z: 9.81},
    magnetometer: {x: 0, y: 11, z: 22.5},
    gyroscope: null,
  };
  expect(
    createQiblaCompass({bearingDeg: 23, field}).addSample(facingMagneticNorth).headingDeg,
  ).toBeCloseTo(333.1);
});

test('an invalid sample gives no reading', () => {
  const [sample] = buildSamples(ALIGNED);
  expect(createQiblaCompass(TARGET).addSample({...sample, magnetometer: ZERO_VECTOR})).toBeNull();
});

describe('alignment', () => {
  test.each([
    [3.9, 'aligned'],
    [4.1, 'turning'],
    [358.1, 'aligned'],
    [357.9, 'turning'],
  ])('begins within 3°: a heading of %d° is %s', (headingDeg, expected) => {
    expect(getFinalStatus({headingDeg})).toBe(expected);
  });

  test.each([
    [6.9, 'aligned'],
    [7.1, 'turning'],
  ])('ends beyond 6°: drifting to %d° is %s', (headingDeg, expected) => {
    expect(getFinalStatus({}, {headingDeg})).toBe(expected);
  });
});

describe('tilt', () => {
  test.each([
    [{tiltDeg: 59}, 'aligned'],
    [{tiltDeg: 61}, 'tilted'],
    [{rollDeg: 61}, 'tilted'],
    [{rollDeg: 180}, 'tilted'],
  ])('begins beyond 60°: %p is %s', (pose, expected) => {
    expect(getFinalStatus(pose)).toBe(expected);
  });

  test.each([
    [51, 'tilted'],
    [49, 'aligned'],
  ])('ends within 50°: lowering to %d° is %s', (tiltDeg, expected) => {
    expect(getFinalStatus({tiltDeg: 62}, {tiltDeg})).toBe(expected);
  });
});

describe('interference', () => {
  const STRONG_FIELD = {field: {...TEST_FIELD, intensityMicrotesla: 80}};

  test.each([
    [{intensityMicrotesla: 57}, 'aligned'],
    [{intensityMicrotesla: 58}, 'interference'],
    [{intensityMicrotesla: 39}, 'aligned'],
    [{intensityMicrotesla: 38}, 'interference'],
    [{inclinationDeg: 51}, 'aligned'],
    [{inclinationDeg: 49}, 'interference'],
  ])('a measured %p, against 48 µT and 60°, is %s', (deviation, expected) => {
    expect(getFinalStatus({field: {...TEST_FIELD, ...deviation}})).toBe(expected);
  });

  test('a field that is disturbed from the start never gives alignment', () => {
    const statuses = listReadings([STRONG_FIELD]).map(reading => reading.status);
    expect([...new Set(statuses)]).toEqual(['starting', 'interference']);
  });

  test.each([
    [280, 'aligned'],
    [340, 'interference'],
  ])('after %d ms of a disturbed field the status is %s', (durationMs, expected) => {
    expect(getFinalStatus({}, {...STRONG_FIELD, durationMs})).toBe(expected);
  });

  test.each([
    [2480, 'interference'],
    [2540, 'aligned'],
  ])('%d ms after the disturbance ends the status is %s', (durationMs, expected) => {
    expect(getFinalStatus(STRONG_FIELD, {durationMs})).toBe(expected);
  });

  test('the first heading after it clears is undisturbed', () => {
    const readings = listReadings([
      {disturbanceMicrotesla: 60, hasGyroscope: true},
      {durationMs: 3000, hasGyroscope: true},
    ]);
    const clearedIndex = readings.findLastIndex(reading => reading.status === 'interference') + 1;
    expect(readings[clearedIndex].headingDeg).toBeCloseTo(1);
  });
});
