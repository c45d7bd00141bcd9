import {LONDON} from '../../dev/scenarios/locations';
import {getGeomagneticField, isNearMagneticPole} from './geomagneticField';
import {cities, declinationDate} from './qibla.fixture.json';

const INSTANT = new Date(declinationDate);

test.each(cities)('the declination in $city is $declinationDeg°', city => {
  expect(getGeomagneticField(city, INSTANT).declinationDeg).toBeCloseTo(city.declinationDeg, 1);
});

test('the intensity is in microtesla', () => {
  expect(getGeomagneticField(LONDON, INSTANT).intensityMicrotesla).toBeCloseTo(49, 0);
});

test('the inclination is positive in the north and negative in the south', () => {
  expect(getGeomagneticField(LONDON, INSTANT).inclinationDeg).toBeGreaterThan(60);
  expect(getGeomagneticField({latitude: -34, longitude: 18}, INSTANT).inclinationDeg).toBeLessThan(
    -60,
  );
});

test.each([
  ['1970-01-01', '2025-01-01'],
  ['2030-01-01', '2029-12-31'],
  ['2045-06-01', '2029-12-31'],
])('%s takes the field of %s without a console warning', (date, validDate) => {
  const warn = jest.spyOn(console, 'warn');
  expect(getGeomagneticField(LONDON, new Date(date))).toEqual(
    getGeomagneticField(LONDON, new Date(validDate)),
  );
  expect(warn).not.toHaveBeenCalled();
  warn.mockRestore();
});

test.each([
  ['Resolute', 74.7, -94.83, true],
  ['the North Pole', 90, 0, true],
  ['Dumont d’Urville', -66.66, 140, true],
  ['Longyearbyen', 78.22, 15.63, false],
  ['Iqaluit', 63.75, -68.52, false],
])('%s at %d, %d is near a magnetic pole: %s', (_name, latitude, longitude, expected) => {
  expect(isNearMagneticPole(getGeomagneticField({latitude, longitude}, INSTANT))).toBe(expected);
});
