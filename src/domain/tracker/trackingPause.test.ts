import {findPause, listPausesBetween, upsertPause} from './trackingPause';

const PAUSE = {
  id: 'a',
  start: {date: '2027-01-03', prayer: 'asr'},
  end: {date: '2027-01-08', prayer: 'dhuhr'},
  mutesAlerts: false,
};

test.each([
  ['excludes the prayer before its start', '2027-01-03', 'dhuhr', undefined],
  ['includes its start', '2027-01-03', 'asr', PAUSE],
  ['includes the prayer before its end', '2027-01-08', 'fajr', PAUSE],
  ['excludes its end', '2027-01-08', 'dhuhr', undefined],
])('a pause %s', (_, date, prayer, expected) => {
  expect(findPause([PAUSE], {date, prayer})).toBe(expected);
});

test('a pause that ends at Dhuhr overlaps that date', () => {
  expect(listPausesBetween([PAUSE], '2027-01-08', '2027-01-09')).toEqual([PAUSE]);
});

test('a pause that ends at Fajr does not overlap that date', () => {
  const pause = {...PAUSE, end: {date: '2027-01-08', prayer: 'fajr'}};
  expect(listPausesBetween([pause], '2027-01-08', '2027-01-09')).toEqual([]);
});

test('saving a pause replaces the one with its id', () => {
  const changedPause = {...PAUSE, mutesAlerts: true};
  expect(upsertPause([PAUSE], changedPause)).toEqual([changedPause]);
});

test('a pause that ends at its start is removed', () => {
  expect(upsertPause([PAUSE], {...PAUSE, end: PAUSE.start})).toEqual([]);
});
