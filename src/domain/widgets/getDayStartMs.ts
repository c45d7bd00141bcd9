import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {IsoDate} from '../calendarDate';
import type {PrayerCalendar} from '../prayerCalendar';

/** Returns the first instant of `date` at the calendar's location, in epoch milliseconds. */
export function getDayStartMs(calendar: PrayerCalendar, date: IsoDate): number {
  const utcMidnightMs = Date.parse(date);

  function getMidnightMs(offsetSampleMs: number): number {
    const offsetMin = calendar.getUtcOffsetMin(new Date(offsetSampleMs));
    return utcMidnightMs - offsetMin * millisecondsInMinute;
  }

  // Near a change of UTC offset, the offsets before and after it each give a candidate.
  const beforeMs = getMidnightMs(utcMidnightMs - millisecondsInDay);
  const afterMs = getMidnightMs(utcMidnightMs + millisecondsInDay);
  const earlierMs = Math.min(beforeMs, afterMs);
  return calendar.getDate(new Date(earlierMs)) === date ? earlierMs : Math.max(beforeMs, afterMs);
}
