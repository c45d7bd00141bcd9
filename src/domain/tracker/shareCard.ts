import type {Achievement} from '../achievement';
import {shiftDate, type IsoDate} from '../calendarDate';
import type {TrackerHistory} from './prayerStatus';
import {calculateOnTimePercent, countStatuses} from './rates';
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

function buildRateCard(history: TrackerHistory, type: 'week' | 'month'): ShareCard | null {
  const days = listTrackedDays(history, type === 'week' ? WEEK_DAY_COUNT : MONTH_DAY_COUNT);
  const value = calculateOnTimePercent(countStatuses(days));
  if (value === null || value === 0) {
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
