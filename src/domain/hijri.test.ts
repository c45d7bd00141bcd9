import {convertToHijriDate, isRamadan} from './hijri';

test('converts a civil date with the Umm al-Qura table', () => {
  expect(convertToHijriDate('2027-01-09', 0)).toEqual({year: 1448, month: 8, day: 1});
});

test('a negative offset crosses into the previous Hijri month', () => {
  expect(convertToHijriDate('2027-01-09', -1)).toEqual({year: 1448, month: 7, day: 30});
});

test.each([
  ['2027-02-07', false],
  ['2027-02-08', true],
  ['2027-03-08', true],
  ['2027-03-09', false],
])('isRamadan(%s) is %s', (date, expected) => {
  expect(isRamadan(date, 0)).toBe(expected);
});

test('a positive offset starts Ramadan a day earlier', () => {
  expect(isRamadan('2027-02-07', 1)).toBe(true);
});
