import {OSLO} from '../../dev/scenarios/locations';
import {createTestCalendar} from '../../dev/testing/testCalendar';
import {getDayPeriod, listDisplayedTimes} from './dayPeriod';
import {TIME_NAMES} from './prayer';

const calendar = createTestCalendar();

describe('getDayPeriod', () => {
  test('runs from Fajr to Dhuhr before sunrise', () => {
    const {start, end} = getDayPeriod(calendar, new Date('2027-01-09T07:00:00Z'));
    expect([start.name, end.name]).toEqual(['fajr', 'dhuhr']);
  });

  test('starts at sunrise in the morning', () => {
    expect(getDayPeriod(calendar, new Date('2027-01-09T09:00:00Z')).start.name).toBe('sunrise');
  });

  test("ends at the next date's Fajr after Isha", () => {
    expect(getDayPeriod(calendar, new Date('2027-01-09T21:00:00Z')).end).toMatchObject({
      date: '2027-01-10',
      name: 'fajr',
    });
  });

  test.each([
    ['07:00', 'dawn'],
    ['15:19', 'day'],
    ['16:00', 'sunset'],
    ['21:00', 'night'],
    ['02:00', 'night'],
  ])('the sky at %s is %s', (time, expectedPhase) => {
    expect(getDayPeriod(calendar, new Date(`2027-01-09T${time}:00Z`)).skyPhase).toBe(expectedPhase);
  });
});

describe('listDisplayedTimes', () => {
  test('lists the six times during the day', () => {
    const times = listDisplayedTimes(calendar, new Date('2027-01-09T23:59:00Z'));
    expect(times.map(time => time.name)).toEqual(TIME_NAMES);
  });

  test("starts with the previous date's Isha after midnight", () => {
    const [firstTime] = listDisplayedTimes(calendar, new Date('2027-01-10T00:00:00Z'));
    expect(firstTime).toMatchObject({date: '2027-01-09', name: 'isha'});
  });

  test("keeps the previous date's Maghrib until its Isha starts", () => {
    const times = listDisplayedTimes(
      createTestCalendar(OSLO),
      new Date('2027-06-22T00:05:00+02:00'),
    );
    expect(times.map(time => time.name)).toEqual(['maghrib', 'isha', ...TIME_NAMES]);
  });
});
