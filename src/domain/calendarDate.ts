import {millisecondsInDay, monthsInYear} from 'date-fns/constants';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {parseISO} from 'date-fns/parseISO';

/** A civil date, "YYYY-MM-DD". It has no zone, and string order is chronological order. */
export type IsoDate = string;

/** A civil month, "YYYY-MM". */
export type IsoMonth = string;

const FRIDAY_INDEX = 5;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function fromEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function listDates(firstDate: IsoDate, dayCount: number): IsoDate[] {
  const firstEpochDay = toEpochDay(firstDate);
  return Array.from({length: dayCount}, (_, index) => fromEpochDay(firstEpochDay + index));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function isFriday(date: IsoDate): boolean {
  return getWeekdayIndex(date) === FRIDAY_INDEX;
}

export function toIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex =
    Number(month.slice(0, 4)) * monthsInYear + Number(month.slice(5)) - 1 + monthCount;
  const monthNumber = (monthIndex % monthsInYear) + 1;
  return `${Math.floor(monthIndex / monthsInYear)}-${String(monthNumber).padStart(2, '0')}`;
}

export function listMonthDates(month: IsoMonth): IsoDate[] {
  return listDates(`${month}-01`, getDaysInMonth(parseISO(month)));
}
