import {calculateKaabaDistanceKm, calculateQiblaBearing, isAtKaaba, isNearKaaba} from './qibla';
import {cities, kaaba} from './qibla.fixture.json';

const KM_PER_DEGREE = 111.195;

function getPositionNorthOfKaaba(distanceKm) {
  return {...kaaba, latitude: kaaba.latitude + distanceKm / KM_PER_DEGREE};
}

test.each(cities)('the bearing from $city is $bearingDeg°', city => {
  expect(calculateQiblaBearing(city)).toBeCloseTo(city.bearingDeg, 3);
});

test.each(cities)('the distance from $city is $distanceKm km', city => {
  expect(calculateKaabaDistanceKm(city)).toBeCloseTo(city.distanceKm, 1);
});

test('the bearing from due south is 0°, not 360°', () => {
  expect(calculateQiblaBearing(getPositionNorthOfKaaba(-500))).toBe(0);
});

test('a position is at the Kaaba within 200 m', () => {
  expect(isAtKaaba(getPositionNorthOfKaaba(0.199))).toBe(true);
  expect(isAtKaaba(getPositionNorthOfKaaba(0.201))).toBe(false);
});

test('a position is near the Kaaba within 100 km', () => {
  expect(isNearKaaba(getPositionNorthOfKaaba(99))).toBe(true);
  expect(isNearKaaba(getPositionNorthOfKaaba(101))).toBe(false);
});
