import {mergePauses, mergeTrackingStart} from './mergeTracking';

const createSlot = (day, prayer) => ({date: `2027-01-${day}`, prayer});
const OPEN_PAUSE = {id: 'a', start: createSlot(10, 'asr'), end: null, mutesAlerts: true};

function importPause({pause = OPEN_PAUSE, local = [], day, isOnboarding = false}) {
  return mergePauses(
    local,
    {pauses: [pause], exportSlot: createSlot(12, 'dhuhr')},
    {currentSlot: createSlot(day, 'maghrib'), isOnboarding},
  );
}

describe('on a phone in use', () => {
  test('an open pause ends after the prayer at which it was exported', () => {
    expect(importPause({day: 20})).toEqual([{...OPEN_PAUSE, end: createSlot(12, 'asr')}]);
  });

  test('a pause exported today keeps the prayers that it had excused', () => {
    expect(importPause({day: 12})[0].end).toEqual(createSlot(12, 'asr'));
  });

  test('a pause that starts after the export is left out', () => {
    const pause = {...OPEN_PAUSE, start: createSlot(12, 'asr')};
    expect(importPause({pause, day: 12})).toEqual([]);
  });

  test('a past pause is imported unchanged', () => {
    const pause = {...OPEN_PAUSE, end: createSlot(11, 'isha')};
    expect(importPause({pause, day: 12})).toEqual([pause]);
  });

  test('the phone’s own version of a pause wins', () => {
    const local = [{...OPEN_PAUSE, end: createSlot(16, 'fajr')}];
    expect(importPause({local, day: 20})).toBe(local);
  });
});

describe('during onboarding', () => {
  test('a pause exported yesterday stays open', () => {
    expect(importPause({day: 13, isOnboarding: true})).toEqual([OPEN_PAUSE]);
  });

  test('a pause exported two days ago ends with the export', () => {
    expect(importPause({day: 14, isOnboarding: true})[0].end).toEqual(createSlot(12, 'asr'));
  });
});

test.each([
  ['is unset', null, createSlot(10, 'asr')],
  ['is later', createSlot(10, 'maghrib'), createSlot(10, 'asr')],
  ['is earlier', createSlot(10, 'dhuhr'), createSlot(10, 'dhuhr')],
])('tracking starts at the earliest start when the phone’s %s', (_, local, expected) => {
  expect(mergeTrackingStart(local, createSlot(10, 'asr'))).toEqual(expected);
});
