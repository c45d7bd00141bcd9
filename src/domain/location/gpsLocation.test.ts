import {createGpsLocation, findTravelUpdate} from '.';
import {POSITIONS} from '../../../dev/fakes/locationProvider';
import {findUtcOffsetMin} from '../timeZone';

const KM_PER_LATITUDE_DEGREE = 111.195;

function createClock(timeZone) {
  const now = new Date('2027-01-09T12:00:00Z');
  return {now, timeZone, utcOffsetMin: findUtcOffsetMin(timeZone, now)};
}

describe('createGpsLocation', () => {
  test('keeps the exact position and names its city', () => {
    expect(createGpsLocation(POSITIONS.Windsor, createClock('America/Toronto'))).toMatchObject({
      ...POSITIONS.Windsor,
      cityLabel: 'Windsor',
      countryCode: 'CA',
      timeZone: 'America/Toronto',
      source: 'gps',
    });
  });

  test('takes the local zone when the device is on a distant clock', () => {
    expect(createGpsLocation(POSITIONS.Jeddah, createClock('Europe/London')).timeZone).toBe(
      'Asia/Riyadh',
    );
  });

  test("keeps the device's zone in a town whose nearest city is across a border", () => {
    const haparanda = {latitude: 65.835, longitude: 24.13};
    expect(createGpsLocation(haparanda, createClock('Europe/Stockholm')).timeZone).toBe(
      'Europe/Stockholm',
    );
  });

  test('identifies a zone alias by its offset', () => {
    const attari = {latitude: 31.6, longitude: 74.58};
    expect(createGpsLocation(attari, createClock('Asia/Calcutta')).timeZone).toBe('Asia/Kolkata');
  });

  test('replaces a zone that matches the local clock only in winter', () => {
    expect(createGpsLocation(POSITIONS.London, createClock('UTC')).timeZone).toBe('Europe/London');
  });

  test("uses the device's zone and a coordinate label far from every city", () => {
    expect(createGpsLocation(POSITIONS.Atlantic, createClock('Europe/London'))).toMatchObject({
      timeZone: 'Europe/London',
      cityLabel: expect.stringContaining('45.50°N 30.25°W'),
      countryCode: null,
    });
  });
});

describe('findTravelUpdate', () => {
  const clock = createClock('Asia/Riyadh');
  const riyadh = createGpsLocation(POSITIONS.Riyadh, clock);

  function moveNorth({latitude, longitude}, distanceKm) {
    return {latitude: latitude + distanceKm / KM_PER_LATITUDE_DEGREE, longitude};
  }

  test('ignores a move of under 20 km', () => {
    expect(findTravelUpdate(riyadh, moveNorth(riyadh, 19.9), clock)).toBeNull();
  });

  test('follows a move of over 20 km', () => {
    const fix = moveNorth(riyadh, 20.1);
    expect(findTravelUpdate(riyadh, fix, clock)).toMatchObject({location: fix, hasMoved: true});
  });

  test('ignores a distant zone that was set by hand', () => {
    expect(findTravelUpdate(riyadh, POSITIONS.Riyadh, createClock('Asia/Tokyo'))).toBeNull();
  });
});
