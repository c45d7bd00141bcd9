import {createLocale} from '../../../i18n/locale';
import {formatDistance, formatSunGuidance} from './qiblaFormats';

const {t} = createLocale({language: 'en', uses24HourClock: true});

test.each([
  [0.45, '450 m'],
  [0.9996, '1 km'],
  [9.94, '9.9 km'],
  [10.4, '10 km'],
  [4793.78, '4,794 km'],
])('%d km is shown as "%s"', (distanceKm, expected) => {
  expect(formatDistance(t, distanceKm)).toBe(expected);
});

test.each([
  [-34, 'The Qibla is 34° to the left of the sun'],
  [0, 'The Qibla is in the direction of the sun'],
  [1, 'The Qibla is 1° to the right of the sun'],
])('a turn of %d° from the sun reads "%s"', (turnDeg, expected) => {
  expect(formatSunGuidance(t, turnDeg)).toBe(expected);
});
