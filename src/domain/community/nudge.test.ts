import {isCurrentNudge, listNudgeSlots, shouldNotifyOfNudge} from './nudge';

const date = '2027-01-09';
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
    expect(shouldNotifyOfNudge(slot, history)).toBe(isNotified);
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
