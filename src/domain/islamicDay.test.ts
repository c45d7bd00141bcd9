import {subSeconds} from 'date-fns/subSeconds';
import {LONDON} from '../../dev/scenarios/locations';
import {createTestCalendar} from '../../dev/testing/testCalendar';
import {findRamadanFast, getIslamicDay} from './islamicDay';
import {mapPrayers} from './prayer';

const calendar = createTestCalendar();
const eveTimes = calendar.getTimes('2027-02-07');
const firstDayTimes = calendar.getTimes('2027-02-08');
const lastDayTimes = calendar.getTimes('2027-03-08');

describe('getIslamicDay', () => {
  test('advances the Hijri date at Maghrib', () => {
    expect(getIslamicDay(calendar, eveTimes.maghrib).hijriDate).toEqual({
      year: 1448,
      month: 9,
      day: 1,
    });
  });

  test('is night until Fajr', () => {
    expect(getIslamicDay(calendar, subSeconds(firstDayTimes.fajr, 1)).isNight).toBe(true);
  });

  test('is day from Fajr', () => {
    expect(getIslamicDay(calendar, firstDayTimes.fajr).isNight).toBe(false);
  });

  test('is day from the calculated Fajr when Fajr is adjusted later', () => {
    const adjustedCalendar = createTestCalendar(LONDON, {adjustmentsMin: mapPrayers(() => 15)});
    expect(getIslamicDay(adjustedCalendar, firstDayTimes.fajr).isNight).toBe(false);
  });
});

describe('findRamadanFast', () => {
  test('finds none before the Maghrib that begins Ramadan', () => {
    expect(findRamadanFast(calendar, subSeconds(eveTimes.maghrib, 1))).toBeNull();
  });

  test("ends the first Suhoor at the next date's Fajr", () => {
    expect(findRamadanFast(calendar, eveTimes.maghrib)).toMatchObject({
      nextEvent: 'suhoorEnd',
      suhoorEnd: firstDayTimes.fajr,
    });
  });

  test('makes Iftar the next event once Suhoor has ended', () => {
    expect(findRamadanFast(calendar, firstDayTimes.fajr).nextEvent).toBe('iftar');
  });

  test('finds the last fast until its Iftar', () => {
    expect(findRamadanFast(calendar, subSeconds(lastDayTimes.maghrib, 1)).date).toBe('2027-03-08');
  });

  test('finds none on the eve of Eid', () => {
    expect(findRamadanFast(calendar, lastDayTimes.maghrib)).toBeNull();
  });

  test('follows the Hijri offset', () => {
    expect(
      findRamadanFast(createTestCalendar(LONDON, {hijriOffset: -1}), firstDayTimes.dhuhr),
    ).toBeNull();
  });
});
