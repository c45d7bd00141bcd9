import {calculateTurn, normalizeBearing, roundBearing} from './angles';

test.each([
  [-10, 350],
  [360, 0],
  [725, 5],
  [-1e-15, 0],
])('%d° normalizes to %d°', (angleDeg, expected) => {
  expect(normalizeBearing(angleDeg)).toBe(expected);
});

test.each([
  [359.4, 359],
  [359.6, 0],
])('a bearing of %d° rounds to %d°', (bearingDeg, expected) => {
  expect(roundBearing(bearingDeg)).toBe(expected);
});

test.each([
  [359, 1, 2],
  [1, 359, -2],
  [0, 179, 179],
  [0, 181, -179],
  [1090, 20, 10],
])('the turn from %d° to %d° is %d°', (fromDeg, toDeg, expected) => {
  expect(calculateTurn(fromDeg, toDeg)).toBe(expected);
});
