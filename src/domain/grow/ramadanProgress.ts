import {listDates, shiftDate, type IsoDate} from '../calendarDate';
import {convertToHijriDate, isRamadan} from '../hijri';
import type {ChallengeCompletion} from './challenges';

const MAX_MONTH_LENGTH_DAYS = 30;
/** Days after Ramadan on which its final count can still be seen and sent. */
const GRACE_PERIOD_DAYS = 3;

export type RamadanDayStatus = 'done' | 'current' | 'skipped' | 'upcoming';

export interface RamadanProgress {
  hijriYear: number;
  /** One status for each of the month's 29 or 30 days. */
  dayStatuses: RamadanDayStatus[];
  doneCount: number;
}

function getIncompleteStatus(date: IsoDate, trackingDate: IsoDate): RamadanDayStatus {
  if (date === trackingDate) {
    return 'current';
  }
  return date < trackingDate ? 'skipped' : 'upcoming';
}

/** Returns null unless `trackingDate` is in Ramadan or the grace period after it. */
export function findRamadanProgress(
  trackingDate: IsoDate,
  hijriOffset: number,
  completions: ChallengeCompletion[],
): RamadanProgress | null {
  const isRamadanDate = (date: IsoDate): boolean => isRamadan(date, hijriOffset);
  const ramadanDate = [trackingDate, shiftDate(trackingDate, -GRACE_PERIOD_DAYS)].find(
    isRamadanDate,
  );
  if (!ramadanDate) {
    return null;
  }
  const {year, day} = convertToHijriDate(ramadanDate, hijriOffset);
  const doneDates = new Set(completions.map(({id}) => id));
  const dayStatuses = listDates(shiftDate(ramadanDate, 1 - day), MAX_MONTH_LENGTH_DAYS)
    .filter(isRamadanDate)
    .map(date => (doneDates.has(date) ? 'done' : getIncompleteStatus(date, trackingDate)));
  return {
    hijriYear: year,
    dayStatuses,
    doneCount: dayStatuses.filter(status => status === 'done').length,
  };
}
