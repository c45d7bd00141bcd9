import {isFriday, listDates, listMonthDates, shiftDate, shiftMonth} from './calendarDate';

test('shiftDate crosses a year boundary', () => {
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
});

test('listDates returns consecutive dates across a daylight-saving transition', () => {
  expect(listDates('2027-03-27', 3)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
});

test('listMonthDates includes the leap day', () => {
  expect(listMonthDates('2028-02').at(-1)).toBe('2028-02-29');
});

test('shiftMonth crosses a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  ['2027-01-08', true],
  ['2027-01-09', false],
])('isFriday(%s) is %s', (date, expected) => {
  expect(isFriday(date)).toBe(expected);
});
