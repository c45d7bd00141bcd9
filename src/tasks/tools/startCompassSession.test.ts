import {DEFAULT_NOW} from '../../../dev/fakes/clock';
import {createFakeMotionSensors} from '../../../dev/fakes/motionSensors';
import {LONDON} from '../../../dev/scenarios/locations';
import {getGeomagneticField} from '../../domain/geomagneticField';
import {startCompassSession} from './startCompassSession';

const TARGET = {bearingDeg: 119, field: getGeomagneticField(LONDON, new Date(DEFAULT_NOW))};

function startSession(conditions) {
  const sensors = createFakeMotionSensors();
  sensors.setConditions(conditions);
  const listener = {onHeading: jest.fn(), onState: jest.fn()};
  const stopSession = startCompassSession(sensors, TARGET, listener);
  return {
    ...listener,
    sensors,
    stopSession,
    getStatus: () => listener.onState.mock.lastCall[0].status,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

test('the heading follows every sample', () => {
  const {onHeading} = startSession();
  jest.advanceTimersByTime(1000);
  expect(onHeading).toHaveBeenCalledTimes(50);
});

test('the state is published 5 times a second', () => {
  const {onState} = startSession();
  jest.advanceTimersByTime(1000);
  expect(onState).toHaveBeenCalledTimes(5);
});

test.each([
  [350, 10],
  [170, 190],
])('the heading is continuous from %d° to %d°', (startDeg, endDeg) => {
  const {onHeading, sensors} = startSession({headingDeg: startDeg});
  jest.advanceTimersByTime(500);
  sensors.setConditions({headingDeg: endDeg});
  jest.advanceTimersByTime(500);
  const headings = onHeading.mock.calls.flat();
  expect(Math.max(...headings) - Math.min(...headings)).toBeCloseTo(20);
});

test.each([
  [2999, 'starting'],
  [3000, 'silent'],
])('after %d ms without a sample the status is %s', (durationMs, expected) => {
  const {getStatus} = startSession({mode: 'silent'});
  jest.advanceTimersByTime(durationMs);
  expect(getStatus()).toBe(expected);
});

test('a sensor that stops reporting becomes silent', () => {
  const {getStatus, sensors} = startSession();
  jest.advanceTimersByTime(1000);
  sensors.setConditions({mode: 'silent'});
  jest.advanceTimersByTime(3000);
  expect(getStatus()).toBe('silent');
});

test('a silent sensor is still listened to', () => {
  const {getStatus, sensors} = startSession({mode: 'silent'});
  jest.advanceTimersByTime(10_000);
  sensors.setConditions({mode: 'available'});
  jest.advanceTimersByTime(600);
  expect(getStatus()).toBe('turning');
});

test('a missing sensor is not reported as silent', () => {
  const {getStatus} = startSession({mode: 'missing'});
  jest.advanceTimersByTime(5000);
  expect(getStatus()).toBe('unavailable');
});

test('stopping leaves no timer', () => {
  startSession().stopSession();
  expect(jest.getTimerCount()).toBe(0);
});
