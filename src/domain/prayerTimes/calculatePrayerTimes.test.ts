import {addMinutes, differenceInMinutes} from 'date-fns';
import moment from 'moment-timezone';
import {mapPrayers, PRAYERS, TIME_NAMES} from '../prayer';
import {calculatePrayerTimes, DEFAULT_CALCULATION_SETTINGS} from '.';
import fixture from './prayerTimes.fixture.json';

const APIA = {latitude: -13.8333, longitude: -171.7667, timeZone: 'Pacific/Apia'};
const LONDON = {latitude: 51.5074, longitude: -0.1278, timeZone: 'Europe/London'};
const MAKKAH = {latitude: 21.42, longitude: 39.83, timeZone: 'Asia/Riyadh'};
const OSLO = {latitude: 59.9139, longitude: 10.7522, timeZone: 'Europe/Oslo'};
const REYKJAVIK = {latitude: 64.1466, longitude: -21.9426, timeZone: 'Atlantic/Reykjavik'};
const TORONTO = {latitude: 43.6532, longitude: -79.3832, timeZone: 'America/Toronto'};
const TROMSO = {latitude: 69.6492, longitude: 18.9553, timeZone: 'Europe/Oslo'};
const ZURICH = {latitude: 47.3769, longitude: 8.5417, timeZone: 'Europe/Zurich'};

function calculateTimes(date, location, overrides = {}) {
  return calculatePrayerTimes(date, location, {...DEFAULT_CALCULATION_SETTINGS, ...overrides});
}

function formatLocalTime(instant, {timeZone}) {
  return moment.tz(instant, timeZone).format('YYYY-MM-DD HH:mm');
}

test.each(fixture.valueCases)(
  '$city on $date with $highLatRule agrees with an independent ephemeris',
  ({date, method, asrSchool, highLatRule, expected, ...location}) => {
    const times = calculateTimes(date, location, {method, asrSchool, highLatRule});
    for (const name of TIME_NAMES) {
      const deviationMin = moment
        .tz(expected[name], location.timeZone)
        .diff(times[name], 'minutes');
      expect(Math.abs(deviationMin)).toBeLessThanOrEqual(fixture.toleranceMinutes);
    }
  },
);

describe('the civil date', () => {
  test('is that of the location across the date line', () => {
    expect(formatLocalTime(calculateTimes('2027-01-09', APIA).dhuhr, APIA)).toBe(
      '2027-01-09 12:35',
    );
  });

  test.each([180, 179.9999, -179.9999, -180])('holds at longitude %d', longitude => {
    const location = {latitude: -16.8, longitude, timeZone: 'Pacific/Fiji'};
    const {dhuhr} = calculateTimes('2027-01-09', location);
    expect(formatLocalTime(dhuhr, location)).toBe('2027-01-09 12:08');
  });

  test('follows the longitude when the zone is unknown', () => {
    const times = calculateTimes('2027-01-09', {...TORONTO, timeZone: 'America/Unlisted'});
    expect(times).toEqual(calculateTimes('2027-01-09', TORONTO));
  });
});

describe('the high-latitude rule', () => {
  const SEVENTH = {highLatRule: 'SeventhOfNight'};

  test('leaves Fajr at its angle below 48°', () => {
    const {fajr} = calculateTimes('2027-06-22', TORONTO, SEVENTH);
    expect(formatLocalTime(fajr, TORONTO)).toBe('2027-06-22 03:13');
  });

  test.each([
    [48, '2027-06-21', false],
    [48.01, '2027-06-21', true],
    [-48, '2027-12-21', false],
    [-48.01, '2027-12-21', true],
  ])('at latitude %d on %s takes effect: %s', (latitude, date, expected) => {
    const location = {...ZURICH, latitude};
    const seventhFajr = calculateTimes(date, location, SEVENTH).fajr;
    expect(seventhFajr > calculateTimes(date, location).fajr).toBe(expected);
  });

  test('applies below 48° when the sun never reaches the angle', () => {
    const {fajr} = calculateTimes('2027-06-21', ZURICH, {...SEVENTH, method: 'Egypt'});
    expect(formatLocalTime(fajr, ZURICH)).toBe('2027-06-21 04:20');
  });

  test('can put Isha after civil midnight', () => {
    expect(formatLocalTime(calculateTimes('2027-06-21', OSLO).isha, OSLO)).toBe('2027-06-22 00:12');
  });

  test('does not override the seasonal twilight of MoonsightingCommittee', () => {
    const {fajr, sunrise} = calculateTimes('2027-06-21', LONDON, {
      ...SEVENTH,
      method: 'MoonsightingCommittee',
    });
    expect(differenceInMinutes(sunrise, fajr)).toBe(120);
  });

  test('keeps the Tehran Maghrib angle when only the Isha angle is never reached', () => {
    const sunset = calculateTimes('2027-06-21', OSLO).maghrib;
    const {maghrib} = calculateTimes('2027-06-21', OSLO, {method: 'Tehran'});
    expect(differenceInMinutes(maghrib, sunset)).toBeGreaterThan(55);
  });

  test('puts Maghrib midway from sunset to Isha when its angle is never reached', () => {
    const sunset = calculateTimes('2027-06-21', REYKJAVIK).maghrib;
    const {maghrib, isha} = calculateTimes('2027-06-21', REYKJAVIK, {method: 'Tehran'});
    const asymmetryMin = differenceInMinutes(maghrib, sunset) - differenceInMinutes(isha, maghrib);
    expect(Math.abs(asymmetryMin)).toBeLessThanOrEqual(2);
  });
});

describe('inside a polar circle', () => {
  test.each([
    [69.6492, '2027-06-21', 48],
    [69.6492, '2027-12-21', 48],
    [90, '2027-03-20', 48],
    [-90, '2027-06-21', -48],
  ])('latitude %d on %s is estimated at latitude %d', (latitude, date, expectedLatitude) => {
    const expected = calculateTimes(date, {...TROMSO, latitude: expectedLatitude});
    expect(calculateTimes(date, {...TROMSO, latitude})).toEqual({...expected, isEstimated: true});
  });

  test.each([
    ['2027-01-14', true],
    ['2027-01-15', false],
  ])('Tromsø on %s is estimated: %s', (date, expected) => {
    expect(calculateTimes(date, TROMSO).isEstimated).toBe(expected);
  });

  test('Asr is midway from noon to sunset when the sun casts no shadow', () => {
    const {dhuhr, asr, maghrib} = calculateTimes('2027-01-17', TROMSO);
    const asymmetryMin = differenceInMinutes(asr, dhuhr) - differenceInMinutes(maghrib, asr);
    expect(Math.abs(asymmetryMin)).toBeLessThanOrEqual(3);
  });
});

describe('an Isha interval', () => {
  test.each([
    ['before Ramadan', 90, '2027-02-07', {}],
    ['on the first day of Ramadan', 120, '2027-02-08', {}],
    ['on the last day of Ramadan', 120, '2027-03-08', {}],
    ['on Eid', 90, '2027-03-09', {}],
    ['when the Hijri offset starts Ramadan early', 120, '2027-02-07', {hijriOffset: 1}],
    ['in Ramadan with the all-year switch', 90, '2027-02-20', {keepsIshaIntervalInRamadan: true}],
    ['in Ramadan with the Qatar method', 90, '2027-02-20', {method: 'Qatar'}],
  ])('%s is %d minutes', (_label, expected, date, overrides) => {
    const {maghrib, isha} = calculateTimes(date, MAKKAH, {method: 'UmmAlQura', ...overrides});
    expect(differenceInMinutes(isha, maghrib)).toBe(expected);
  });
});

describe('an adjustment', () => {
  const DATE = '2027-06-21';
  const unadjusted = calculateTimes(DATE, MAKKAH);

  function calculateAdjustedTimes(location, adjustments, overrides = {}) {
    const adjustmentsMin = mapPrayers(prayer => adjustments[prayer] ?? 0);
    return calculateTimes(DATE, location, {...overrides, adjustmentsMin});
  }

  test.each(PRAYERS)('of %s moves no other time', prayer => {
    const expected = {...unadjusted, [prayer]: addMinutes(unadjusted[prayer], 30)};
    expect(calculateAdjustedTimes(MAKKAH, {[prayer]: 30})).toEqual(expected);
  });

  test('to an earlier Fajr ends Suhoor earlier', () => {
    const {suhoorEnd} = calculateAdjustedTimes(MAKKAH, {fajr: -10});
    expect(suhoorEnd).toEqual(addMinutes(unadjusted.fajr, -10));
  });

  test('to a later Fajr does not extend Suhoor', () => {
    expect(calculateAdjustedTimes(MAKKAH, {fajr: 10}).suhoorEnd).toEqual(unadjusted.fajr);
  });

  test.each(['MWL', 'Turkey', 'Tehran'])('of the %s Maghrib stops at sunset', method => {
    const {maghrib} = calculateAdjustedTimes(MAKKAH, {maghrib: -30}, {method});
    expect(maghrib).toEqual(unadjusted.maghrib);
  });

  test('of Fajr stops a minute before sunrise', () => {
    const times = calculateAdjustedTimes(REYKJAVIK, {fajr: 30}, {highLatRule: 'SeventhOfNight'});
    expect(differenceInMinutes(times.sunrise, times.fajr)).toBe(1);
  });

  test('of Isha stops a minute after Maghrib', () => {
    const times = calculateAdjustedTimes(REYKJAVIK, {isha: -30}, {highLatRule: 'SeventhOfNight'});
    expect(differenceInMinutes(times.isha, times.maghrib)).toBe(1);
  });
});
