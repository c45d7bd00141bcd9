import {addMinutes} from 'date-fns/addMinutes';
import type {PrayerCalendar} from '../prayerCalendar';
import type {PrayerSlot} from '../prayerSlot';
import {getSlotEnd, getSlotStart} from '../prayerTimeline';

/** Returns `offsetMin`, or 0 if it would put the alert at or after the end of `slot`'s time. */
export function getEffectiveOffsetMin(
  calendar: PrayerCalendar,
  slot: PrayerSlot,
  offsetMin: number,
): number {
  const alertTime = addMinutes(getSlotStart(calendar, slot), offsetMin);
  return alertTime < getSlotEnd(calendar, slot) ? offsetMin : 0;
}
