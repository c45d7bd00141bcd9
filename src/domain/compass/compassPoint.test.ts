import {getCompassPoint} from './compassPoint';

test.each([
  [11.2, 'N'],
  [11.3, 'NNE'],
  [119, 'ESE'],
  [270, 'W'],
  [348.7, 'NNW'],
  [348.8, 'N'],
])('%d° is %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});
