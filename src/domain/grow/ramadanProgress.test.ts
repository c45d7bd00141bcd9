import {findRamadanProgress} from './ramadanProgress';

function buildCompletions(...dates) {
  return dates.map(id => ({id, contentId: 6001}));
}

test.each([
  ['2027-02-07', false],
  ['2027-02-08', true],
  ['2027-03-11', true],
  ['2027-03-12', false],
])('on %s the presence of progress is %s', (date, isExpected) => {
  expect(findRamadanProgress(date, 0, []) !== null).toBe(isExpected);
});

test.each([
  ['2027-02-20', 29],
  ['2026-03-01', 30],
])('the Ramadan that includes %s has %d days', (date, expectedDayCount) => {
  expect(findRamadanProgress(date, 0, []).dayStatuses).toHaveLength(expectedDayCount);
});

test('distinguishes done, skipped, current and upcoming days', () => {
  const {dayStatuses} = findRamadanProgress('2027-02-10', 0, buildCompletions('2027-02-08'));
  expect(dayStatuses.slice(0, 4)).toEqual(['done', 'skipped', 'current', 'upcoming']);
});

test('counts only completions within the month', () => {
  const completions = buildCompletions('2027-02-07', '2027-02-08', '2027-03-08', '2027-03-09');
  expect(findRamadanProgress('2027-03-09', 0, completions).doneCount).toBe(2);
});

test('the Hijri offset moves the first day', () => {
  expect(findRamadanProgress('2027-02-07', 1, []).dayStatuses[0]).toBe('current');
});
