import {findWidgetEntry} from '../../../dev/fakes/widgetPublisher';
import {JAKARTA, LONDON, OSLO, TROMSO} from '../../../dev/scenarios/locations';
import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {createTestSnapshot} from '../../../dev/testing/testSnapshot';
import {createLocale} from '../../i18n/locale';
import {getDayPeriod} from '../dayPeriod';
import {getIslamicDay} from '../islamicDay';

const snapshot = createTestSnapshot();
const times = createTestCalendar().getTimes('2027-01-09');

function findEntry(instant) {
  return findWidgetEntry(snapshot, new Date(instant));
}

function listMarks(dayLogs) {
  const {days} = createTestSnapshot({logsByMonth: {'2027-01': {'2027-01-09': dayLogs}}});
  return days[0].times.map(({mark}) => mark);
}

test('a day lists its six times in order', () => {
  const names = snapshot.days[0].times.map(({name}) => name);

  expect(names).toEqual(['Fajr', 'Sunrise', 'Dhuhr', 'Asr', 'Maghrib', 'Isha']);
});

test('only Friday’s Dhuhr is named Jumu’ah', () => {
  const names = snapshot.days.slice(5, 8).map(day => day.times[2].name);

  expect(names).toEqual(['Dhuhr', 'Jumu’ah', 'Dhuhr']);
});

test('the next prayer changes at the instant that a prayer starts', () => {
  expect(findEntry(times.maghrib.getTime() - 1)).toMatchObject({nextName: 'Maghrib', nextIndex: 4});
  expect(findEntry(times.maghrib)).toMatchObject({nextName: 'Isha', nextIndex: 5});
});

test('sunrise is never the next prayer', () => {
  expect(findEntry(times.fajr).nextName).toBe('Dhuhr');
});

test('after Isha the next prayer is Fajr, and today’s Fajr is not highlighted', () => {
  expect(findEntry(times.isha)).toMatchObject({dayIndex: 0, nextName: 'Fajr', nextIndex: -1});
});

test('the day changes at midnight', () => {
  expect(findEntry('2027-01-09T23:59:59.999Z').dayIndex).toBe(0);
  expect(findEntry('2027-01-10T00:00:00Z')).toMatchObject({dayIndex: 1, nextIndex: 0});
});

test('an Isha after midnight is not skipped', () => {
  const now = '2027-06-21T22:05:00Z';

  const entry = findWidgetEntry(createTestSnapshot({location: OSLO, now}), new Date(now));

  expect(entry).toMatchObject({nextName: 'Isha', nextTime: expect.stringMatching(/^00:1/)});
});

test('the sky follows the time of day', () => {
  const skies = snapshot.entries.filter(({dayIndex}) => dayIndex === 0).map(({sky}) => sky);

  expect(skies).toEqual(['night', 'dawn', 'day', 'day', 'day', 'sunset', 'night']);
});

test('the entries end after 30 days', () => {
  expect(findEntry('2027-02-07T23:59:59.999Z').dayIndex).toBe(29);
  expect(findEntry('2027-02-08T00:00:00Z')).toBeUndefined();
});

test('no entry applies if the clock is set back to an earlier date', () => {
  expect(findEntry('2027-01-09T00:00:00Z').dayIndex).toBe(0);
  expect(findEntry('2027-01-08T23:59:59.999Z')).toBeUndefined();
});

test('prayers logged on time or late have a tick', () => {
  const marks = listMarks({fajr: {status: 'late'}, dhuhr: {status: 'onTime'}});

  expect(marks).toEqual(['prayed', 'sunrise', 'prayed', 'unmarked', 'unmarked', 'unmarked']);
});

test('a prayer logged as missed looks like an unlogged one', () => {
  expect(listMarks({fajr: {status: 'missed'}})).toEqual(listMarks({}));
});

describe.each([
  ['London as summer time starts', LONDON, '2027-03-20T12:00:00Z'],
  ['Jakarta', JAKARTA, '2027-02-01T20:00:00Z'],
  ['Oslo in June', OSLO, '2027-06-21T22:05:00Z'],
  ['Tromsø as the midnight sun starts', TROMSO, '2027-05-05T12:00:00Z'],
  ['Tromsø as the midnight sun ends', TROMSO, '2027-07-15T12:00:00Z'],
  ['Tromsø as the polar night ends', TROMSO, '2027-01-05T12:00:00Z'],
])('in %s', (_, location, now) => {
  const {entries} = createTestSnapshot({location, now});
  const calendar = createTestCalendar(location);
  const locale = createLocale({language: 'en', uses24HourClock: true});

  function describeToday(instant) {
    const {end} = getDayPeriod(calendar, instant);
    return {
      nextName: locale.formatTimeName(end.name, end.date),
      nextTime: locale.formatTime(end.instant, calendar),
      hijriDate: locale.formatHijriDate(getIslamicDay(calendar, instant).hijriDate),
    };
  }

  test('each entry starts when the previous one ends', () => {
    const startsMs = entries.slice(1).map(({startsAtMs}) => startsAtMs);

    expect(startsMs).toEqual(entries.slice(0, -1).map(({endsAtMs}) => endsAtMs));
  });

  test('each entry agrees with Today at its first and last instant', () => {
    expect(entries).toMatchObject(entries.map(entry => describeToday(new Date(entry.startsAtMs))));
    expect(entries).toMatchObject(
      entries.map(entry => describeToday(new Date(entry.endsAtMs - 1))),
    );
  });
});
