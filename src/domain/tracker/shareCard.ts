import type {Achievement} from '../achievement';
import {shiftDate, type IsoDate} from '../calendarDate';
import type {TrackerHistory} from './prayerStatus';
import {calculateOnTimePercent, countStatuses, type StatusCounts} from './rates';
import {calculateStreaks} from './streaks';
import {listTrackedDays, MONTH_DAY_COUNT, WEEK_DAY_COUNT, type TrackedDay} from './trackedDays';
import {listPausesBetween} from './trackingPause';

export const CARD_TYPES = ['streak', 'week', 'month'] as const;
export type CardType = (typeof CARD_TYPES)[number];

interface CardDetails {
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** Empty for the streak card. */
  days: TrackedDay[];
}

export interface ShareCard {
  type: CardType;
  /** Never a count of prayers: a low count beside an unbroken streak would reveal a pause. */
  achievement: Achievement;
  /** Null if the period includes a pause. */
  details: CardDetails | null;
}

/** The check runs to today, since a streak whose `lastDate` is days ago also reveals a pause. */
function omitIfPaused(history: TrackerHistory, details: CardDetails): CardDetails | null {
  const pauses = listPausesBetween(history.pauses, details.firstDate, history.currentSlot.date);
  return pauses.length === 0 ? details : null;
}

function buildStreakCard(history: TrackerHistory): ShareCard | null {
  const {current, firstDate, lastDate} = calculateStreaks(history);
  if (!firstDate || !lastDate) {
    return null;
  }
  const details = omitIfPaused(history, {firstDate, lastDate, days: []});
  return {type: 'streak', achievement: {type: 'streak', value: current}, details};
}

/**
 * Grades the excused prayers in the proportion of the others. No full week can give a rate such as
 * 95% (19 of 20), so the exact figure would reveal a pause. Thirty days can give every percentage.
 */
function scaleToFullWeek(counts: StatusCounts): StatusCounts {
  const gradedCount = counts.onTime + counts.late + counts.missed;
  const extraOnTimeCount = Math.round((counts.excused * counts.onTime) / gradedCount);
  return {
    ...counts,
    onTime: counts.onTime + extraOnTimeCount,
    late: counts.late + counts.excused - extraOnTimeCount,
  };
}

function buildRateCard(history: TrackerHistory, type: 'week' | 'month'): ShareCard | null {
  const days = listTrackedDays(history, type === 'week' ? WEEK_DAY_COUNT : MONTH_DAY_COUNT);
  const counts = countStatuses(days);
  const value = calculateOnTimePercent(type === 'week' ? scaleToFullWeek(counts) : counts);
  if (counts.onTime === 0 || value === null) {
    return null;
  }
  const lastDate = history.currentSlot.date;
  const firstDate = shiftDate(lastDate, 1 - days.length);
  const details = omitIfPaused(history, {firstDate, lastDate, days});
  return {type, achievement: {type: 'onTimeRate', value}, details};
}

/** Returns null if there is nothing to show yet. */
export function buildShareCard(history: TrackerHistory, type: CardType): ShareCard | null {
  return type === 'streak' ? buildStreakCard(history) : buildRateCard(history, type);
}
