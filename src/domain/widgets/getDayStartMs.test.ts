import {LONDON} from '../../../dev/scenarios/locations';
import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {getDayStartMs} from './getDayStartMs';

test.each([
  ['east of UTC', 'Asia/Jakarta', '2027-01-09', '2027-01-08T17:00:00Z'],
  ['west of UTC', 'America/Toronto', '2027-01-09', '2027-01-09T05:00:00Z'],
  ['on the day that summer time starts', 'Europe/London', '2027-03-28', '2027-03-28T00:00:00Z'],
  ['on the day after summer time starts', 'Europe/London', '2027-03-29', '2027-03-28T23:00:00Z'],
  ['when 00:00 is skipped', 'Africa/Cairo', '2027-04-30', '2027-04-29T22:00:00Z'],
  ['when 23:00 is repeated', 'Africa/Cairo', '2027-10-29', '2027-10-28T22:00:00Z'],
  ['when 00:00 is repeated', 'America/Havana', '2027-11-07', '2027-11-07T04:00:00Z'],
])('finds the first instant of a date %s', (_, timeZone, date, expectedInstant) => {
  const calendar = createTestCalendar({...LONDON, timeZone});

  expect(new Date(getDayStartMs(calendar, date))).toEqual(new Date(expectedInstant));
});
