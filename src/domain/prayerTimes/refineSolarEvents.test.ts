import {differenceInSeconds} from 'date-fns';
import {calculatePrayerTimes, DEFAULT_CALCULATION_SETTINGS} from '.';

// Expected instants are from astronomy-engine 2.1.19, with the horizon at -50′.
const ANCHORAGE = {latitude: 61.2181, longitude: -149.9003, timeZone: 'America/Anchorage'};
const TROMSO = {latitude: 69.6492, longitude: 18.9553, timeZone: 'Europe/Oslo'};

test.each([
  ['sunrise', '2027-01-20T09:37:52Z'],
  ['asr', '2027-01-20T10:57:50Z'],
  ['maghrib', '2027-01-20T12:13:11Z'],
])('Tromsø has its real %s just after the polar night', (name, expected) => {
  const times = calculatePrayerTimes('2027-01-20', TROMSO, DEFAULT_CALCULATION_SETTINGS);
  expect(Math.abs(differenceInSeconds(times[name], expected))).toBeLessThanOrEqual(60);
});

test('Maghrib follows the last sunset before the midnight sun', () => {
  const {maghrib} = calculatePrayerTimes('2027-05-17', TROMSO, DEFAULT_CALCULATION_SETTINGS);
  const delaySeconds = differenceInSeconds(maghrib, '2027-05-17T22:19:15Z');
  expect(delaySeconds).toBeGreaterThan(0);
  expect(delaySeconds).toBeLessThan(120);
});

test('Asr uses the noon shadow of its own date far from the prime meridian', () => {
  const {asr} = calculatePrayerTimes('2027-02-10', ANCHORAGE, DEFAULT_CALCULATION_SETTINGS);
  expect(Math.abs(differenceInSeconds(asr, '2027-02-11T00:00:52Z'))).toBeLessThanOrEqual(60);
});
