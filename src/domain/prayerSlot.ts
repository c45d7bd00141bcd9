import {z} from 'zod';
import {shiftDate} from './calendarDate';
import {PRAYERS} from './prayer';

export const prayerSlotSchema = z.object({date: z.iso.date(), prayer: z.enum(PRAYERS)});

/** One prayer of one date. It identifies the same prayer in every location and time zone. */
export type PrayerSlot = z.infer<typeof prayerSlotSchema>;

/** Returns a negative number if `first` precedes `second`, 0 if equal, and otherwise a positive one. */
export function compareSlots(first: PrayerSlot, second: PrayerSlot): number {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return PRAYERS.indexOf(first.prayer) - PRAYERS.indexOf(second.prayer);
}

export function getNextSlot({date, prayer}: PrayerSlot): PrayerSlot {
  const nextPrayer = PRAYERS[PRAYERS.indexOf(prayer) + 1];
  return nextPrayer ? {date, prayer: nextPrayer} : {date: shiftDate(date, 1), prayer: 'fajr'};
}

export function getPreviousSlot({date, prayer}: PrayerSlot): PrayerSlot {
  const previousPrayer = PRAYERS[PRAYERS.indexOf(prayer) - 1];
  return previousPrayer
    ? {date, prayer: previousPrayer}
    : {date: shiftDate(date, -1), prayer: 'isha'};
}
