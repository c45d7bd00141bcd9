import {findNearestCity} from '.';

describe('findNearestCity', () => {
  test.each([
    ['Trafalgar Square', 'London', 51.508, -0.128],
    ['Islington', 'London', 51.536, -0.103],
    ['Times Square', 'New York', 40.758, -73.985],
    ['the Eiffel Tower', 'Paris', 48.858, 2.294],
    ['the Kaaba', 'Makkah', 21.4225, 39.826],
    ['the Qiblatayn Mosque', 'Madinah', 24.484, 39.579],
  ])('labels %s as %s, not as a district', (_landmark, name, latitude, longitude) => {
    expect(findNearestCity({latitude, longitude}).name).toBe(name);
  });

  test.each([
    ['Giza', 30.01, 31.2],
    ['Sharjah', 25.35, 55.39],
    ['Dearborn', 42.32, -83.18],
    ['Slough', 51.51, -0.59],
  ])('distinguishes %s from its larger neighbour', (name, latitude, longitude) => {
    expect(findNearestCity({latitude, longitude}).name).toBe(name);
  });

  test.each([
    ['Windsor', 'America/Toronto', 42.3149, -83.0364],
    ['Detroit', 'America/Detroit', 42.3314, -83.0458],
    ['Singapore', 'Asia/Singapore', 1.436, 103.786],
    ['Johor Bahru', 'Asia/Kuala_Lumpur', 1.4655, 103.7578],
  ])('selects %s at a border for the zone %s', (name, timeZone, latitude, longitude) => {
    expect(findNearestCity({latitude, longitude}, timeZone).name).toBe(name);
  });

  test('ignores a preferred zone whose cities are much further away', () => {
    expect(findNearestCity({latitude: 50.95, longitude: 1.86}, 'Europe/London').name).toBe(
      'Calais',
    );
  });

  test('returns a city up to 50 km away', () => {
    expect(findNearestCity({latitude: -24.14, longitude: 133.88}).name).toBe('Alice Springs');
    expect(findNearestCity({latitude: -24.16, longitude: 133.88})).toBeNull();
  });

  test.each([90, -90])('returns null at latitude %d', latitude => {
    expect(findNearestCity({latitude, longitude: 0})).toBeNull();
  });
});
