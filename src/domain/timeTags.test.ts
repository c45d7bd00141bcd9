import {LONDON, OSLO} from '../../dev/scenarios/locations';
import {createTestCalendar} from '../../dev/testing/testCalendar';
import {getDayPeriod, listDisplayedTimes} from './dayPeriod';
import {findRamadanFast} from './islamicDay';
import {DEFAULT_CALCULATION_SETTINGS} from './prayerTimes';
import {findTimeTag} from './timeTags';

function listTags(instant, calendar = createTestCalendar()) {
  const now = new Date(instant);
  const context = {
    civilDate: calendar.getDate(now),
    hijriOffset: 0,
    period: getDayPeriod(calendar, now),
    fast: findRamadanFast(calendar, now),
  };
  return listDisplayedTimes(calendar, now)
    .map(time => [time.name, findTimeTag(time, context)])
    .filter(([, tag]) => tag !== null);
}

test('tags only the current prayer on an ordinary day', () => {
  expect(listTags('2027-01-09T15:00:00Z')).toEqual([['asr', 'now']]);
});

test('tags nothing between sunrise and Dhuhr', () => {
  expect(listTags('2027-01-09T10:00:00Z')).toEqual([]);
});

test('tags the coming Fajr as the end of Suhoor', () => {
  expect(listTags('2027-02-16T04:00:00Z')).toContainEqual(['fajr', 'suhoorEnd']);
});

test("leaves the day's past Fajr untagged on a Ramadan evening", () => {
  expect(listTags('2027-02-15T21:00:00Z')).toEqual([
    ['maghrib', 'iftar'],
    ['isha', 'now'],
  ]);
});

test('does not tag a Fajr that was adjusted past the end of Suhoor', () => {
  const adjustmentsMin = {...DEFAULT_CALCULATION_SETTINGS.adjustmentsMin, fajr: 15};
  const tags = listTags('2027-02-16T04:00:00Z', createTestCalendar(LONDON, {adjustmentsMin}));
  expect(tags).not.toContainEqual(['fajr', 'suhoorEnd']);
});

test('tags Maghrib and Isha alike while Isha has yet to start after midnight', () => {
  expect(listTags('2027-06-22T00:05:00+02:00', createTestCalendar(OSLO))).toEqual([
    ['maghrib', 'tonight'],
    ['isha', 'tonight'],
  ]);
});

test("tags a started Isha as last night's after midnight", () => {
  expect(listTags('2027-01-10T00:30:00Z')).toEqual([['isha', 'lastNight']]);
});
