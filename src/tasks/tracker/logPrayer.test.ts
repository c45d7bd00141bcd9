import {JAKARTA, LONDON} from '../../../dev/scenarios/locations';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext} from '../../../dev/testing/testContext';
import {getPrayerStatus, listDayStatuses} from '../../domain/tracker/prayerStatus';
import {getTrackerHistory} from './getTrackerHistory';
import {logPrayer} from './logPrayer';
import {writeStatus} from './writeLog';

const ASR = {date: '2027-01-09', prayer: 'asr'};
const ISHA = {date: '2027-01-09', prayer: 'isha'};

let context;

beforeEach(async () => {
  context = await createTestContext({seed: seedNewUser});
});

function logPrayerAt(now, slot) {
  context.services.clock.setNow(now);
  return logPrayer(context, slot);
}

function getStatusAt(now, slot) {
  context.services.clock.setNow(now);
  return getPrayerStatus(getTrackerHistory(context), slot);
}

test('an existing log is never changed', () => {
  writeStatus(context, ASR, 'missed');
  expect(logPrayer(context, ASR)).toBe('alreadyLogged');
  expect(getStatusAt('2027-01-09T15:30:00Z', ASR)).toBe('missed');
});

test("at 00:30 last night's Isha is logged on time", () => {
  expect(logPrayerAt('2027-01-10T00:30:00Z', ISHA)).toBe('onTime');
});

test('a prayer older than the edit window is refused', () => {
  expect(logPrayer(context, {...ASR, date: '2027-01-01'})).toBe('unavailable');
});

test.each([
  ['2027-01-09T18:06:59Z', 'upcoming'],
  ['2027-01-09T18:07:00Z', 'due'],
  ['2027-01-09T23:59:59Z', 'due'],
  ['2027-01-10T00:00:00Z', 'due'],
  ['2027-01-10T06:00:59Z', 'due'],
  ['2027-01-10T06:01:00Z', 'missed'],
])('at %s an unlogged Isha is %s', (now, expected) => {
  expect(getStatusAt(now, ISHA)).toBe(expected);
});

test('only prayers that start after onboarding become missed', () => {
  context.services.clock.setNow('2027-01-10T12:00:00Z');
  expect(listDayStatuses(getTrackerHistory(context), '2027-01-09')).toEqual([
    'untracked',
    'untracked',
    'untracked',
    'missed',
    'missed',
  ]);
});

test('a change of Asr school does not re-grade a log', () => {
  const dhuhr = {...ASR, prayer: 'dhuhr'};
  const {settings} = context.stores;
  logPrayerAt('2027-01-09T14:00:00Z', dhuhr);
  settings.changeSettings({calculation: {...settings.getData().calculation, asrSchool: 'Hanafi'}});
  expect(getStatusAt('2027-01-09T14:00:00Z', dhuhr)).toBe('late');
});

test('a log survives a clock set back before its prayer', () => {
  logPrayer(context, ASR);
  expect(getStatusAt('2027-01-08T09:00:00Z', ASR)).toBe('onTime');
});

describe('after a flight from Jakarta to London', () => {
  beforeEach(() => {
    context.stores.settings.changeSettings({location: JAKARTA});
    logPrayerAt('2027-01-09T19:00:00+07:00', ASR);
    context.stores.settings.changeSettings({location: LONDON});
  });

  test('a log keeps its date and grade', () => {
    expect(getStatusAt('2027-01-09T12:30:00Z', ASR)).toBe('late');
  });

  test('a prayer whose time repeats is not logged twice', () => {
    expect(logPrayerAt('2027-01-09T15:00:00Z', ASR)).toBe('alreadyLogged');
  });
});

test('after a flight from London to Jakarta, a skipped prayer can be logged to its own date', () => {
  context.stores.settings.changeSettings({location: JAKARTA});
  expect(logPrayerAt('2027-01-10T06:00:00+07:00', ISHA)).toBe('late');
});
