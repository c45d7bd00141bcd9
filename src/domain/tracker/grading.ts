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
