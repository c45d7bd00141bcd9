import {gregorianToHijri} from '@tabby_ai/hijri-converter';
import {millisecondsInDay} from 'date-fns/constants';
import {toEpochDay, type IsoDate} from './calendarDate';

export interface HijriDate {
  year: number;
  /** 1 for Muharram through 12 for Dhu al-Hijjah. */
  month: number;
  day: number;
}

export const MAX_HIJRI_OFFSET_DAYS = 2;
export const RAMADAN_MONTH = 9;

/** Shifts `date` by `offsetDays`, then converts it with the Umm al-Qura table (1924–2077). */
export function convertToHijriDate(date: IsoDate, offsetDays: number): HijriDate {
  const shiftedDate = new Date((toEpochDay(date) + offsetDays) * millisecondsInDay);
  return gregorianToHijri({
    year: shiftedDate.getUTCFullYear(),
    month: shiftedDate.getUTCMonth() + 1,
    day: shiftedDate.getUTCDate(),
  });
}

export function isRamadan(date: IsoDate, offsetDays: number): boolean {
  return convertToHijriDate(date, offsetDays).month === RAMADAN_MONTH;
}
