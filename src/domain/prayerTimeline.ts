import {shiftDate, type IsoDate} from './calendarDate';
import {PRAYERS, type TimeName} from './prayer';
import type {PrayerCalendar} from './prayerCalendar';
import {getNextSlot, type PrayerSlot} from './prayerSlot';

export function getSlotStart(calendar: PrayerCalendar, {date, prayer}: PrayerSlot): Date {
  return calendar.getTimes(date)[prayer];
}

/** A prayer's time ends when the next one starts, except that Fajr's ends at sunrise. */
export function getSlotEnd(calendar: PrayerCalendar, slot: PrayerSlot): Date {
  return slot.prayer === 'fajr'
    ? calendar.getTimes(slot.date).sunrise
    : getSlotStart(calendar, getNextSlot(slot));
}

/** Returns the latest date whose `timeName` is at or before `now`. */
export function findLatestDateReaching(
  calendar: PrayerCalendar,
  timeName: TimeName,
  now: Date,
): IsoDate {
  // At high latitudes a date's Fajr can precede its civil midnight, so the search starts a day ahead.
  let date = shiftDate(calendar.getDate(now), 1);
  while (calendar.getTimes(date)[timeName] > now) {
    date = shiftDate(date, -1);
  }
  return date;
}

/** A tracking day runs from its Fajr to the next Fajr. */
export function getTrackingDate(calendar: PrayerCalendar, now: Date): IsoDate {
  return findLatestDateReaching(calendar, 'fajr', now);
}

/** Returns the prayer whose time is in progress or, between sunrise and Dhuhr, the coming Dhuhr. */
export function getFirstUnexpiredSlot(calendar: PrayerCalendar, now: Date): PrayerSlot {
  const slot = getCurrentSlot(calendar, now);
  return now < getSlotEnd(calendar, slot) ? slot : getNextSlot(slot);
}

/** Returns the prayer that started most recently. */
export function getCurrentSlot(calendar: PrayerCalendar, now: Date): PrayerSlot {
  const date = getTrackingDate(calendar, now);
  const times = calendar.getTimes(date);
  return {
    date,
    prayer: PRAYERS.reduce((latest, prayer) => (times[prayer] <= now ? prayer : latest)),
  };
}
