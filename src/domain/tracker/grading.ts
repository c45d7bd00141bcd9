import type {PrayerCalendar} from '../prayerCalendar';
import {getNextSlot, type PrayerSlot} from '../prayerSlot';
import {getSlotStart} from '../prayerTimeline';

export type Grade = 'onTime' | 'late';

/** Grades a prayer logged at `now`: on time until the next prayer starts. */
export function gradePrayer(
  calendar: PrayerCalendar,
  slot: PrayerSlot,
  now: Date,
): Grade | 'notStarted' {
  if (now < getSlotStart(calendar, slot)) {
    return 'notStarted';
  }
  return now < getSlotStart(calendar, getNextSlot(slot)) ? 'onTime' : 'late';
}

/**
 * Returns the other grade that a prayer logged at `now` may deserve, or null if there is no doubt:
 * the user may have prayed long before logging, and Fajr's own time ends at sunrise.
 */
export function findCorrection(
  calendar: PrayerCalendar,
  slot: PrayerSlot,
  now: Date,
): Grade | null {
  if (gradePrayer(calendar, slot, now) === 'late') {
    return 'onTime';
  }
  return slot.prayer === 'fajr' && now >= calendar.getTimes(slot.date).sunrise ? 'late' : null;
}
