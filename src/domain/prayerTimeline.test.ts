import {subSeconds} from 'date-fns/subSeconds';
import {createTestCalendar} from '../../dev/testing/testCalendar';
import {getCurrentSlot, getSlotEnd} from './prayerTimeline';

const calendar = createTestCalendar();
const {fajr, sunrise, asr} = calendar.getTimes('2027-01-01');

test('a prayer is current from its start', () => {
  expect(getCurrentSlot(calendar, asr)).toEqual({date: '2027-01-01', prayer: 'asr'});
});

test('the previous prayer is current one second earlier', () => {
  expect(getCurrentSlot(calendar, subSeconds(asr, 1))).toEqual({
    date: '2027-01-01',
    prayer: 'dhuhr',
  });
});

test("the previous date's Isha is current until Fajr", () => {
  expect(getCurrentSlot(calendar, subSeconds(fajr, 1))).toEqual({
    date: '2026-12-31',
    prayer: 'isha',
  });
});

test('a new tracking day starts at Fajr', () => {
  expect(getCurrentSlot(calendar, fajr)).toEqual({date: '2027-01-01', prayer: 'fajr'});
});

test('Fajr ends at sunrise', () => {
  expect(getSlotEnd(calendar, {date: '2027-01-01', prayer: 'fajr'})).toEqual(sunrise);
});

test("Isha ends at the next date's Fajr", () => {
  expect(getSlotEnd(calendar, {date: '2026-12-31', prayer: 'isha'})).toEqual(fajr);
});
