import {execFileSync} from 'node:child_process';
import {CalculationMethod, PrayerTimes, Rounding} from 'adhan';
import fc from 'fast-check';
import moment from 'moment-timezone';
import {listDates, shiftDate} from '../calendarDate';
import {mapPrayers, TIME_NAMES} from '../prayer';
import {
  ASR_SCHOOLS,
  calculatePrayerTimes,
  CALCULATION_METHODS,
  DEFAULT_CALCULATION_SETTINGS,
  HIGH_LATITUDE_RULES,
  MAX_ADJUSTMENT_MIN,
} from '.';
import fixture from './prayerTimes.fixture.json';

const RUN_OPTIONS = {seed: 1448, numRuns: 2_000};

/** `fc.double` clusters near 0, so degrees are drawn as integer thousandths. */
function createDegreesArbitrary(maxDeg) {
  return fc.integer({min: -maxDeg * 1000, max: maxDeg * 1000}).map(value => value / 1000);
}

function createLocationArbitrary(maxLatitude) {
  return fc.record({
    latitude: createDegreesArbitrary(maxLatitude),
    longitude: createDegreesArbitrary(180),
    timeZone: fc.constantFrom('Unlisted/Zone', ...moment.tz.names()),
  });
}

const dateArbitrary = fc.nat(10_000).map(dayCount => shiftDate('2020-01-01', dayCount));
const settingsArbitrary = fc.record({
  method: fc.constantFrom(...CALCULATION_METHODS),
  asrSchool: fc.constantFrom(...ASR_SCHOOLS),
  highLatRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
  hijriOffset: fc.integer({min: -2, max: 2}),
  keepsIshaIntervalInRamadan: fc.boolean(),
  adjustmentsMin: fc.record(
    mapPrayers(() => fc.integer({min: -MAX_ADJUSTMENT_MIN, max: MAX_ADJUSTMENT_MIN})),
  ),
});

/** Returns the times on `dates` that are invalid or not after the time before them. */
function findUnorderedTimes(dates, location, settings) {
  const entries = dates.flatMap(date => {
    const times = calculatePrayerTimes(date, location, settings);
    return TIME_NAMES.map(name => ({date, name, instant: times[name]}));
  });
  return entries.filter(({instant}, index) => index > 0 && !(instant > entries[index - 1].instant));
}

describe('times are in strict order through the next date', () => {
  test('for any date, location and settings', () => {
    const property = fc.property(
      dateArbitrary,
      createLocationArbitrary(90),
      settingsArbitrary,
      (date, location, settings) => {
        expect(findUnorderedTimes(listDates(date, 2), location, settings)).toEqual([]);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test.each(fixture.invariantCases)(
    'in $city on $date',
    ({date, method, highLatRule, ...location}) => {
      const settings = {...DEFAULT_CALCULATION_SETTINGS, method, highLatRule};
      expect(findUnorderedTimes(listDates(date, 2), location, settings)).toEqual([]);
    },
  );

  test.each(CALCULATION_METHODS)('into and out of estimated days with %s', method => {
    const dates = listDates('2027-01-01', 366);
    for (const latitude of [65.87, 69.65, 78.22, 89.5, -66.55, -77.85]) {
      const location = {latitude, longitude: -170, timeZone: 'America/Nome'};
      const settings = {...DEFAULT_CALCULATION_SETTINGS, method, highLatRule: 'MiddleOfNight'};
      expect(findUnorderedTimes(dates, location, settings)).toEqual([]);
    }
  });

  test('across the clock changes of a zone 12 hours from its longitude', () => {
    const location = {latitude: 10, longitude: -172, timeZone: 'Europe/London'};
    const dates = listDates('2027-01-01', 366);
    expect(findUnorderedTimes(dates, location, DEFAULT_CALCULATION_SETTINGS)).toEqual([]);
  });
});

test('Maghrib is after the unrounded sunset for any settings', () => {
  const parameters = CalculationMethod.Other();
  parameters.rounding = Rounding.None;
  const locationArbitrary = createLocationArbitrary(60)
    .filter(({longitude}) => Math.abs(longitude) < 180)
    .map(location => ({...location, timeZone: 'UTC'}));
  const property = fc.property(
    dateArbitrary,
    locationArbitrary,
    settingsArbitrary,
    (date, location, settings) => {
      const {sunset} = new PrayerTimes(location, new Date(`${date}T12:00`), parameters);
      const {maghrib} = calculatePrayerTimes(date, location, settings);
      expect(maghrib.getTime()).toBeGreaterThan(sunset.getTime());
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

// Jest ignores assignments to process.env.TZ, so each zone needs its own process.
test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'a year of times is the same in a process whose zone is %s',
  processTimeZone => {
    const location = {latitude: 51.5, longitude: -0.13, timeZone: 'Europe/London'};
    const settings = {...DEFAULT_CALCULATION_SETTINGS, method: 'MoonsightingCommittee'};
    const dates = listDates('2027-01-01', 365);
    const script = `
      const {calculatePrayerTimes} = require('./index.ts');
      const {dates, location, settings} = ${JSON.stringify({dates, location, settings})};
      JSON.stringify(dates.map(date => calculatePrayerTimes(date, location, settings)));`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      cwd: __dirname,
      env: {...process.env, TZ: processTimeZone},
      encoding: 'utf8',
    });

    const expected = dates.map(date => calculatePrayerTimes(date, location, settings));
    expect(output.trim()).toBe(JSON.stringify(expected));
  },
);
