import {convertToHijriDate, type HijriDate} from '../hijri';
import {getIslamicDay} from '../islamicDay';
import type {PrayerCalendar} from '../prayerCalendar';
import {getTrackingDate} from '../prayerTimeline';

const EID_DATES = [
  {eid: 'eidAlFitr', month: 10, day: 1},
  {eid: 'eidAlAdha', month: 12, day: 10},
] as const;

export type Eid = (typeof EID_DATES)[number]['eid'];

function findEidOnDate(hijriDate: HijriDate): Eid | undefined {
  return EID_DATES.find(({month, day}) => month === hijriDate.month && day === hijriDate.day)?.eid;
}

/** Returns the Eid in progress, from the Maghrib of its eve until the Fajr after its day. */
export function findEid(calendar: PrayerCalendar, now: Date): Eid | undefined {
  return (
    findEidOnDate(getIslamicDay(calendar, now).hijriDate) ??
    findEidOnDate(convertToHijriDate(getTrackingDate(calendar, now), calendar.hijriOffset))
  );
}
