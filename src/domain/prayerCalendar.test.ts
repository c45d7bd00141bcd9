import {JAKARTA, LONDON} from '../../dev/scenarios/locations';
import {createTestCalendar} from '../../dev/testing/testCalendar';
import {createPrayerCalendar} from './prayerCalendar';
import {DEFAULT_CALCULATION_SETTINGS} from './prayerTimes';

test.each([
  ['2027-01-09T16:59:59Z', '2027-01-09'],
  ['2027-01-09T17:00:00Z', '2027-01-10'],
])("at %s Jakarta's date is %s", (instant, expectedDate) => {
  expect(createTestCalendar(JAKARTA).getDate(new Date(instant))).toBe(expectedDate);
});

test("prefers the device's offset to the table's in the device's own zone", () => {
  const deviceZone = {timeZone: LONDON.timeZone, getUtcOffsetMin: () => 120};
  const calendar = createPrayerCalendar(LONDON, DEFAULT_CALCULATION_SETTINGS, deviceZone);
  expect(calendar.getUtcOffsetMin(new Date('2027-01-09'))).toBe(120);
});

test('calculates each date once', () => {
  const calendar = createTestCalendar();
  expect(calendar.getTimes('2027-01-09')).toBe(calendar.getTimes('2027-01-09'));
});
