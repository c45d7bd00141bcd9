import {LONDON} from '../../../dev/scenarios/locations';
import {getSunReference} from './sunReference';

const SUN_ABOVE_KAABA = new Date('2027-05-28T09:18:00Z');

test('at solar noon in London the Qibla is 61° to the left of the sun', () => {
  expect(getSunReference(LONDON, new Date('2027-01-09T12:07:30Z'))).toEqual({
    status: 'visible',
    turnDeg: -61,
  });
});

test('the sun lies in the direction of the Qibla when it is above the Kaaba', () => {
  expect(getSunReference(LONDON, SUN_ABOVE_KAABA).turnDeg).toBeCloseTo(0);
});

test.each([
  ['07:55', 'belowHorizon'],
  ['08:15', 'visible'],
])('at %s on a January morning in London the sun is %s', (time, expected) => {
  expect(getSunReference(LONDON, new Date(`2027-01-09T${time}:00Z`)).status).toBe(expected);
});

test.each([
  [30.5, 'overhead'],
  [32.5, 'visible'],
])('at latitude %d the sun above the Kaaba is %s', (latitude, expected) => {
  expect(getSunReference({latitude, longitude: 39.83}, SUN_ABOVE_KAABA).status).toBe(expected);
});
