import {shiftDate, type IsoDate} from './calendarDate';
import {convertToHijriDate, RAMADAN_MONTH, type HijriDate} from './hijri';
import type {PrayerCalendar} from './prayerCalendar';
import {findLatestDateReaching} from './prayerTimeline';

/** The Hijri day in progress, which runs from one Maghrib to the next. */
export interface IslamicDay {
  /** The civil date of its daytime. */
  date: IsoDate;
  hijriDate: HijriDate;
  /** True from Maghrib until the end of Suhoor, which precedes a Fajr that was adjusted later. */
  isNight: boolean;
}

export interface RamadanFast {
  date: IsoDate;
  suhoorEnd: Date;
  iftar: Date;
  nextEvent: 'suhoorEnd' | 'iftar';
}

export function getIslamicDay(calendar: PrayerCalendar, now: Date): IslamicDay {
  const date = shiftDate(findLatestDateReaching(calendar, 'maghrib', now), 1);
  return {
    date,
    hijriDate: convertToHijriDate(date, calendar.hijriOffset),
    isNight: now < calendar.getTimes(date).suhoorEnd,
  };
}

/** Returns the fast in progress or beginning at the coming Fajr, or null outside Ramadan. */
export function findRamadanFast(calendar: PrayerCalendar, now: Date): RamadanFast | null {
  const {date, hijriDate, isNight} = getIslamicDay(calendar, now);
  if (hijriDate.month !== RAMADAN_MONTH) {
    return null;
  }
  const {suhoorEnd, maghrib} = calendar.getTimes(date);
  return {date, suhoorEnd, iftar: maghrib, nextEvent: isNight ? 'suhoorEnd' : 'iftar'};
}
