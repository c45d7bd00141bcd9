import {listDates, shiftDate, type IsoDate} from '../calendarDate';
import {listDayStatuses, type PrayerStatus, type TrackerHistory} from './prayerStatus';
import {listPausesBetween} from './trackingPause';

export const WEEK_DAY_COUNT = 7;
export const MONTH_DAY_COUNT = 30;

export interface TrackedDay {
  date: IsoDate;
  /** In the order of `PRAYERS`. */
  statuses: PrayerStatus[];
}

/** Returns the `dayCount` days that end on `lastDate`, oldest first. */
export function listTrackedDays(
  history: TrackerHistory,
  dayCount: number,
  lastDate: IsoDate = history.currentSlot.date,
): TrackedDay[] {
  const firstDate = shiftDate(lastDate, 1 - dayCount);
  const periodHistory = {
    ...history,
    pauses: listPausesBetween(history.pauses, firstDate, lastDate),
  };
  return listDates(firstDate, dayCount).map(date => ({
    date,
    statuses: listDayStatuses(periodHistory, date),
  }));
}

/** Returns the earliest of today, the start of tracking and the first logged date. */
export function getFirstDate({logsByMonth, trackingStart, currentSlot}: TrackerHistory): IsoDate {
  const [firstMonth = ''] = Object.keys(logsByMonth).sort();
  return [...Object.keys(logsByMonth[firstMonth] ?? {}), trackingStart.date].reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    currentSlot.date,
  );
}
