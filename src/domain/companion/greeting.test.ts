import {LONDON} from '../../../dev/scenarios/locations';
import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {toIsoMonth} from '../calendarDate';
import {mapPrayers, PRAYERS} from '../prayer';
import {getCurrentSlot} from '../prayerTimeline';
import {GREETING_VARIANTS, selectGreeting} from './greeting';

const LONDON_CALENDAR = createTestCalendar();
const SATURDAY_ASR = '2027-01-09T15:00:00Z';

/** `logs` maps a date to its logged prayers, all of which get `status`. */
function selectGreetingAt(
  instant,
  {
    logs = {},
    status = 'onTime',
    pauses = [],
    startDate = '2026-12-01',
    startPrayer = 'fajr',
    calendar = LONDON_CALENDAR,
  } = {},
) {
  const now = new Date(instant);
  const logsByMonth = {};
  for (const [date, prayers] of Object.entries(logs)) {
    (logsByMonth[toIsoMonth(date)] ??= {})[date] = Object.fromEntries(
      prayers.map(prayer => [prayer, {status}]),
    );
  }
  const trackingStart = {date: startDate, prayer: startPrayer};
  return selectGreeting(
    calendar,
    {logsByMonth, pauses, trackingStart, currentSlot: getCurrentSlot(calendar, now)},
    now,
  );
}

test.each([
  ['prayerDue', SATURDAY_ASR, ['fajr', 'dhuhr']],
  ['betweenPrayers', SATURDAY_ASR, ['asr']],
  ['afterMiss', SATURDAY_ASR, ['fajr']],
  ['allFive', '2027-01-09T20:00:00Z', PRAYERS],
  ['friday', '2027-01-08T10:00:00Z', ['fajr']],
  ['betweenPrayers', '2027-01-08T17:00:00Z', ['maghrib']],
  ['ramadanNight', '2027-02-07T17:30:00Z', ['maghrib']],
  ['ramadanDay', '2027-02-08T10:00:00Z', ['fajr']],
  ['allFiveInRamadan', '2027-02-08T21:00:00Z', PRAYERS],
  ['eidAlFitr', '2027-03-08T21:00:00Z', PRAYERS],
])('selects %s at %s with %j prayed', (expectedKind, instant, prayers) => {
  expect(selectGreetingAt(instant, {logs: {[instant.slice(0, 10)]: prayers}}).kind).toBe(
    expectedKind,
  );
});

test('welcomes a user on the first day', () => {
  expect(selectGreetingAt(SATURDAY_ASR, {startDate: '2027-01-09'}).kind).toBe('firstDay');
});

test('follows progress once the first prayer is logged', () => {
  const greeting = selectGreetingAt(SATURDAY_ASR, {
    startDate: '2027-01-09',
    logs: {'2027-01-09': ['asr']},
  });
  expect(greeting).toMatchObject({kind: 'betweenPrayers', prayedCount: 1});
});

test.each([
  ['2027-01-05', 'afterAbsence'],
  ['2027-01-06', 'afterMiss'],
])('on 9 January, a last log on %s selects %s', (date, expectedKind) => {
  expect(selectGreetingAt(SATURDAY_ASR, {logs: {[date]: ['fajr']}}).kind).toBe(expectedKind);
});

test('a prayer marked missed is neither prayed nor due', () => {
  const greeting = selectGreetingAt(SATURDAY_ASR, {
    startDate: '2027-01-08',
    logs: {'2027-01-09': ['asr']},
    status: 'missed',
  });
  expect(greeting).toMatchObject({
    kind: 'afterMiss',
    prayedCount: 0,
    suggestedSlot: {prayer: 'maghrib'},
  });
});

test.each(['asr', 'maghrib'])(
  'an open pause that starts at %s selects pause during Asr',
  prayer => {
    const pauses = [{start: {date: '2027-01-09', prayer}, end: null}];
    expect(selectGreetingAt(SATURDAY_ASR, {pauses}).kind).toBe('pause');
  },
);

test('the end of a pause is neither an absence nor a miss', () => {
  const pauses = [
    {start: {date: '2027-01-02', prayer: 'fajr'}, end: {date: '2027-01-09', prayer: 'asr'}},
  ];
  expect(selectGreetingAt(SATURDAY_ASR, {pauses}).kind).toBe('prayerDue');
});

test.each([
  ['before', '2027-01-09T08:00:00Z', 'fajr'],
  ['after', '2027-01-09T08:10:00Z', 'dhuhr'],
])('with Fajr unlogged %s sunrise (%s), suggests %s', (_, instant, expectedPrayer) => {
  expect(selectGreetingAt(instant).suggestedSlot.prayer).toBe(expectedPrayer);
});

test('prayedCount stays 5 between midnight and Fajr', () => {
  expect(
    selectGreetingAt('2027-01-10T00:30:00Z', {logs: {'2027-01-09': PRAYERS}}).prayedCount,
  ).toBe(5);
});

test('three consecutive prayers use every variant', () => {
  const {dhuhr, asr, maghrib} = LONDON_CALENDAR.getTimes('2027-01-09');
  const variants = [dhuhr, asr, maghrib].map(instant => selectGreetingAt(instant).variant);
  expect(new Set(variants)).toEqual(new Set(GREETING_VARIANTS));
});

test.each([
  ['dhuhr', 'afterMiss'],
  ['asr', 'prayerDue'],
])('with tracking from %s, an unlogged Dhuhr selects %s', (startPrayer, expectedKind) => {
  const options = {startDate: '2027-01-09', startPrayer, logs: {'2027-01-09': ['fajr']}};
  expect(selectGreetingAt(SATURDAY_ASR, options).kind).toBe(expectedKind);
});

test.each([
  ['ramadanDay', ['isha']],
  ['allFive', PRAYERS],
])('selects %s between the end of Suhoor and a later, adjusted Fajr', (expectedKind, prayers) => {
  const calendar = createTestCalendar(LONDON, {adjustmentsMin: mapPrayers(() => 15)});
  const {suhoorEnd} = calendar.getTimes('2027-02-09');
  expect(selectGreetingAt(suhoorEnd, {calendar, logs: {'2027-02-08': prayers}}).kind).toBe(
    expectedKind,
  );
});
