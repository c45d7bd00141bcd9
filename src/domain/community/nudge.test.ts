import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {isCurrentNudge, listNudgeSlots, shouldNotifyOfNudge} from './nudge';

const calendar = createTestCalendar();
const date = '2027-01-09';
const now = new Date('2027-01-09T15:00:00Z');
const ASR = {date, prayer: 'asr'};
const HISTORY = {
  logsByMonth: {},
  pauses: [],
  trackingStart: {date, prayer: 'fajr'},
  currentSlot: ASR,
};
const LOGGED = {logsByMonth: {'2027-01': {[date]: {asr: {status: 'onTime'}}}}};
const createPause = mutesAlerts => ({pauses: [{start: ASR, end: null, mutesAlerts}]});

describe.each([
  ['the current prayer', ASR, {}, true, true],
  ['a later prayer', {date, prayer: 'maghrib'}, {}, true, false],
  ['a past prayer', {date, prayer: 'dhuhr'}, {}, false, false],
  ["yesterday's prayer", {date: '2027-01-08', prayer: 'asr'}, {}, false, false],
  ['a logged prayer', ASR, LOGGED, false, false],
  ['a prayer in a pause', ASR, createPause(false), true, false],
  ['a prayer in a pause that mutes alerts', ASR, createPause(true), false, false],
])('a nudge for %s', (_name, slot, changes, isNotified, offersPrayed) => {
  const history = {...HISTORY, ...changes};

  test(`raises ${isNotified ? 'a' : 'no'} notification`, () => {
    expect(shouldNotifyOfNudge(slot, {calendar, history, now})).toBe(isNotified);
  });

  test(`${offersPrayed ? 'offers' : 'does not offer'} "Prayed"`, () => {
    expect(isCurrentNudge({kind: 'nudge', ...slot}, history)).toBe(offersPrayed);
  });
});

test.each([
  ['maghrib', '2027-01-09'],
  ['isha', '2027-01-10'],
])('during %s, a Fajr nudge is dated %s', (prayer, expectedDate) => {
  expect(listNudgeSlots({date, prayer})[0]).toEqual({date: expectedDate, prayer: 'fajr'});
});

test.each([
  ['a notification before sunrise', '2027-01-09T08:00:00Z', true],
  ['no notification after sunrise', '2027-01-09T08:10:00Z', false],
])('a nudge for Fajr raises %s', (_name, instant, expected) => {
  const slot = {date, prayer: 'fajr'};
  const history = {...HISTORY, currentSlot: slot};
  expect(shouldNotifyOfNudge(slot, {calendar, history, now: new Date(instant)})).toBe(expected);
});
