import {shiftMonth, toIsoMonth, type IsoDate} from '../calendarDate';
import {isDayComplete, listMonthRuns} from './monthRuns';
import type {MonthLogs} from './prayerLog';
import type {TrackerHistory} from './prayerStatus';
import {getFirstDate} from './trackedDays';

export interface Streaks {
  current: number;
  best: number;
  /** The first and last complete dates of the current streak; null when `current` is 0. */
  firstDate: IsoDate | null;
  lastDate: IsoDate | null;
}

const NO_CURRENT_STREAK = {current: 0, firstDate: null, lastDate: null};

const completeDayCounts = new WeakMap<MonthLogs, number>();

/** `history` must hold every stored month. Logs dated after its current slot are not counted. */
export function calculateStreaks(history: TrackerHistory): Streaks {
  const firstMonth = toIsoMonth(getFirstDate(history));
  const lastMonth = toIsoMonth(history.currentSlot.date);
  const streaks: Streaks = {...NO_CURRENT_STREAK, best: 0};
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) {
    listMonthRuns(history, month).forEach((run, index) => {
      // Each run after the month's first follows a day that broke the streak.
      if (index > 0) {
        Object.assign(streaks, NO_CURRENT_STREAK);
      }
      streaks.current += run.length;
      streaks.best = Math.max(streaks.best, streaks.current);
      streaks.firstDate ??= run[0] ?? null;
      streaks.lastDate = run.at(-1) ?? streaks.lastDate;
    });
  }
  return streaks;
}

function countMonthCompleteDays(logs: MonthLogs): number {
  const count = completeDayCounts.get(logs) ?? Object.values(logs).filter(isDayComplete).length;
  completeDayCounts.set(logs, count);
  return count;
}

/** Counts the days with all five prayers prayed. `history` must hold every stored month. */
export function countCompleteDays({logsByMonth}: TrackerHistory): number {
  return Object.values(logsByMonth).reduce((sum, logs) => sum + countMonthCompleteDays(logs), 0);
}
