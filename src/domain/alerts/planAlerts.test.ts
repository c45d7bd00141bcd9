import fc from 'fast-check';
import {LONDON, OSLO, TROMSO} from '../../../dev/scenarios/locations';
import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {mapPrayers} from '../prayer';
import {DEFAULT_ALERT_SETTINGS} from './alertSettings';
import {planAlerts} from './planAlerts';
import {SOUND_NAMES} from './sounds';

const NOW = '2027-01-09T15:19:00Z';
const RAMADAN_NIGHT = '2027-02-16T01:00:00Z';
const LONDON_CALENDAR = createTestCalendar();

function buildPlan(now, {prayers, settings, ...inputs} = {}) {
  return planAlerts(
    {
      calendar: LONDON_CALENDAR,
      pauses: [],
      availableSounds: SOUND_NAMES,
      settings: {
        ...DEFAULT_ALERT_SETTINGS,
        ...settings,
        prayers: {...DEFAULT_ALERT_SETTINGS.prayers, ...prayers},
      },
      ...inputs,
    },
    new Date(now),
  );
}

const findAlert = (plan, prayer) => plan.find(alert => alert.slot?.prayer === prayer);
const filterByKind = (plan, kind) => plan.filter(alert => alert.kind === kind);

describe('range', () => {
  test('plans the 35 prayers of the next 7 days', () => {
    const slots = filterByKind(buildPlan(NOW), 'prayer').map(alert => alert.slot);
    expect(slots).toHaveLength(35);
    expect(slots[0]).toEqual({date: '2027-01-09', prayer: 'maghrib'});
    expect(slots.at(-1)).toEqual({date: '2027-01-16', prayer: 'asr'});
  });

  test("keeps yesterday's Isha when it falls after midnight", () => {
    const now = '2027-06-22T00:00:00+02:00';
    const [alert] = buildPlan(now, {calendar: createTestCalendar(OSLO)});
    expect(alert.slot).toEqual({date: '2027-06-21', prayer: 'isha'});
    expect(alert.triggerMs).toBeGreaterThan(Date.parse(now));
  });

  test.each([
    ['17:11', '2027-01-09'],
    ['17:12', '2027-01-10'],
  ])('keeps a due alert for an hour: at %s the first Maghrib is that of %s', (time, date) => {
    expect(findAlert(buildPlan(`2027-01-09T${time}:00Z`), 'maghrib').slot.date).toBe(date);
  });

  test.each([
    ['16:11', '2027-01-09'],
    ['16:12', '2027-01-10'],
  ])('drops an early alert once its prayer starts: at %s the first is that of %s', (time, date) => {
    const plan = buildPlan(`2027-01-09T${time}:00Z`, {
      prayers: {maghrib: {mode: 'beep', offsetMin: -10}},
    });
    expect(findAlert(plan, 'maghrib').slot.date).toBe(date);
  });

  test('adds one renewal notice before the last alert', () => {
    const plan = buildPlan(NOW);
    const notices = filterByKind(plan, 'renewal');
    expect(notices).toHaveLength(1);
    expect(LONDON_CALENDAR.getDate(new Date(notices[0].triggerMs))).toBe('2027-01-16');
    expect(notices[0].triggerMs).toBeLessThan(filterByKind(plan, 'prayer').at(-1).triggerMs);
  });

  test('plans nothing when every alert is off', () => {
    expect(buildPlan(NOW, {prayers: mapPrayers(() => ({mode: 'off', offsetMin: 0}))})).toEqual([]);
  });

  test('covers the week within 48 entries at any latitude, time and offset', () => {
    const nowMs = fc.integer({min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01')});
    fc.assert(
      fc.property(
        fc.integer({min: -70, max: 70}),
        nowMs,
        fc.integer({min: -30, max: 30}),
        (latitude, now, offsetMin) => {
          const plan = buildPlan(now, {
            calendar: createTestCalendar({...LONDON, latitude}),
            prayers: mapPrayers(() => ({mode: 'adhan', offsetMin})),
            settings: {hasSuhoorReminder: true},
          });
          expect(plan.length).toBeGreaterThanOrEqual(34);
          expect(plan.length).toBeLessThanOrEqual(48);
        },
      ),
    );
  });
});

test.each([
  [-30, '15:42'],
  [0, '16:12'],
  [30, '16:42'],
])('an offset of %i minutes puts the Maghrib alert at %s', (offsetMin, time) => {
  const plan = buildPlan(NOW, {prayers: {maghrib: {mode: 'adhan', offsetMin}}});
  expect(findAlert(plan, 'maghrib').triggerMs).toBe(Date.parse(`2027-01-09T${time}:00Z`));
});

describe('with Fajr at 01:04 and sunrise at 01:25', () => {
  const calendar = createTestCalendar(TROMSO);

  test.each([
    [20, '01:24'],
    [21, '01:04'],
  ])('an offset of %i minutes puts the alert at %s', (offsetMin, time) => {
    const prayers = {fajr: {mode: 'adhan', offsetMin}};
    const plan = buildPlan('2027-07-27T00:00:00+02:00', {calendar, prayers});
    expect(findAlert(plan, 'fajr').triggerMs).toBe(Date.parse(`2027-07-27T${time}:00+02:00`));
  });

  test.each([
    ['01:24', '2027-07-27'],
    ['01:25', '2027-07-28'],
  ])('a due alert is dropped at sunrise: at %s the first is that of %s', (time, date) => {
    const plan = buildPlan(`2027-07-27T${time}:00+02:00`, {calendar});
    expect(findAlert(plan, 'fajr').slot.date).toBe(date);
  });
});

describe('sound', () => {
  test.each([
    ['silent', 'silent'],
    ['beep', 'beep'],
    ['adhan', 'makkah'],
  ])('mode %s plays %s', (mode, sound) => {
    expect(findAlert(buildPlan(NOW, {prayers: {isha: {mode, offsetMin: 0}}}), 'isha').sound).toBe(
      sound,
    );
  });

  test('falls back to Classic for every prayer when the chosen sound is absent', () => {
    const plan = buildPlan(NOW, {availableSounds: ['classic', 'beep']});
    expect(new Set(filterByKind(plan, 'prayer').map(alert => alert.sound))).toEqual(
      new Set(['classic']),
    );
  });

  test.each([
    [{}, 'fajr'],
    [{usesFajrAdhan: false}, 'makkah'],
    [{adhanSound: 'beep'}, 'beep'],
  ])('with settings %j, Fajr plays %s', (settings, sound) => {
    expect(findAlert(buildPlan(NOW, {settings}), 'fajr').sound).toBe(sound);
  });

  test.each([
    ['maghrib', -1, 'beep'],
    ['maghrib', 0, 'makkah'],
    ['maghrib', 1, 'makkah'],
    ['fajr', -1, 'beep'],
    ['fajr', 0, 'fajr'],
    ['fajr', 1, 'beep'],
    ['asr', -1, 'makkah'],
  ])('in Ramadan, %s with offset %i plays %s', (prayer, offsetMin, sound) => {
    const plan = buildPlan(RAMADAN_NIGHT, {prayers: {[prayer]: {mode: 'adhan', offsetMin}}});
    expect(findAlert(plan, prayer).sound).toBe(sound);
  });

  test('an early Maghrib alert keeps its adhan outside Ramadan', () => {
    const plan = buildPlan(NOW, {prayers: {maghrib: {mode: 'adhan', offsetMin: -10}}});
    expect(findAlert(plan, 'maghrib').sound).toBe('makkah');
  });

  test('a silent early Maghrib alert stays silent in Ramadan', () => {
    const plan = buildPlan(RAMADAN_NIGHT, {prayers: {maghrib: {mode: 'silent', offsetMin: -10}}});
    expect(findAlert(plan, 'maghrib').sound).toBe('silent');
  });
});

describe('Suhoor reminder', () => {
  const settings = {hasSuhoorReminder: true, suhoorLeadMin: 30};
  const listReminders = (now, inputs) =>
    filterByKind(buildPlan(now, {settings, ...inputs}), 'suhoor');

  test('is off by default', () => {
    expect(filterByKind(buildPlan(RAMADAN_NIGHT), 'suhoor')).toEqual([]);
  });

  test('starts on the first day of Ramadan', () => {
    expect(listReminders('2027-02-05T12:00:00Z')[0].date).toBe('2027-02-08');
  });

  test('ends on the day before Eid', () => {
    expect(listReminders('2027-03-05T12:00:00Z').at(-1).date).toBe('2027-03-08');
  });

  test('counts back from the calculated Fajr when Fajr is adjusted later', () => {
    const calendar = createTestCalendar(LONDON, {
      adjustmentsMin: {...mapPrayers(() => 0), fajr: 20},
    });
    const expectedMs = LONDON_CALENDAR.getTimes('2027-02-16').fajr.getTime() - 30 * 60_000;
    expect(listReminders(RAMADAN_NIGHT, {calendar})[0].triggerMs).toBe(expectedMs);
  });

  test('is muted by a pause', () => {
    const pauses = [{start: {date: '2027-02-15', prayer: 'isha'}, end: null, mutesAlerts: true}];
    expect(listReminders(RAMADAN_NIGHT, {pauses})).toEqual([]);
  });
});

describe('pause', () => {
  const pause = {
    start: {date: '2027-01-09', prayer: 'isha'},
    end: {date: '2027-01-10', prayer: 'asr'},
  };

  test('mutes the prayers from its start up to its end', () => {
    const plan = buildPlan(NOW, {pauses: [{...pause, mutesAlerts: true}]});
    expect(plan.slice(0, 2).map(alert => alert.slot.prayer)).toEqual(['maghrib', 'asr']);
  });

  test('changes nothing unless it mutes alerts', () => {
    expect(buildPlan(NOW, {pauses: [{...pause, mutesAlerts: false}]})).toEqual(buildPlan(NOW));
  });
});
