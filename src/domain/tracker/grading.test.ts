import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {findCorrection, gradePrayer} from './grading';

const calendar = createTestCalendar();
const DATE = '2027-01-09';

function getInstant(timeName, offsetMs, date = DATE) {
  return new Date(calendar.getTimes(date)[timeName].getTime() + offsetMs);
}

test.each([
  ['asr', -1, 'asr', 'notStarted'],
  ['asr', 0, 'asr', 'onTime'],
  ['asr', -1, 'maghrib', 'onTime'],
  ['asr', 0, 'maghrib', 'late'],
  ['fajr', -1, 'dhuhr', 'onTime'],
  ['fajr', 0, 'dhuhr', 'late'],
])('%s logged %d ms from %s is %s', (prayer, offsetMs, timeName, expected) => {
  expect(gradePrayer(calendar, {date: DATE, prayer}, getInstant(timeName, offsetMs))).toBe(
    expected,
  );
});

describe.each([
  ['an ordinary night', '2027-01-09', '2027-01-10'],
  ["New Year's Eve", '2026-12-31', '2027-01-01'],
  ['the night daylight saving starts', '2027-03-27', '2027-03-28'],
  ['the night daylight saving ends', '2027-10-30', '2027-10-31'],
])('Isha on %s', (_, date, nextDate) => {
  const slot = {date, prayer: 'isha'};

  test('is on time until the next Fajr', () => {
    expect(gradePrayer(calendar, slot, getInstant('fajr', -1, nextDate))).toBe('onTime');
  });

  test('is late from the next Fajr', () => {
    expect(gradePrayer(calendar, slot, getInstant('fajr', 0, nextDate))).toBe('late');
  });
});

test.each([
  ['fajr', -1, 'sunrise', null],
  ['fajr', 0, 'sunrise', 'late'],
  ['fajr', -1, 'dhuhr', 'late'],
  ['fajr', 0, 'dhuhr', 'onTime'],
  ['asr', -1, 'maghrib', null],
  ['asr', 0, 'maghrib', 'onTime'],
])('%s logged %d ms from %s offers the correction %s', (prayer, offsetMs, timeName, expected) => {
  expect(findCorrection(calendar, {date: DATE, prayer}, getInstant(timeName, offsetMs))).toBe(
    expected,
  );
});
