import {listDates, toEpochDay, type IsoDate} from '../calendarDate';
import {isDayComplete} from '../tracker/monthRuns';
import {getDayLogs} from '../tracker/prayerLog';
import type {TrackerHistory} from '../tracker/prayerStatus';
import {countCompleteDays} from '../tracker/streaks';
import type {TrackingPause} from '../tracker/trackingPause';
import type {ChallengeCompletion} from './challenges';

function listPausedDates({start, end}: TrackingPause, trackingDate: IsoDate): IsoDate[] {
  // `end` is exclusive, so a pause that ends at Fajr covers nothing of that date.
  const lastEpochDay = toEpochDay(end?.date ?? trackingDate) - (end?.prayer === 'fajr' ? 1 : 0);
  return listDates(start.date, lastEpochDay - toEpochDay(start.date) + 1);
}

/** Counts the days that open a lesson: all five prayers, or the challenge on a paused day. */
export function countQualifyingDays(
  history: TrackerHistory,
  completions: ChallengeCompletion[],
): number {
  const {pauses, logsByMonth, currentSlot} = history;
  const pausedDates = new Set(pauses.flatMap(pause => listPausedDates(pause, currentSlot.date)));
  const pausedCompletions = completions.filter(
    ({id: date}) => pausedDates.has(date) && !isDayComplete(getDayLogs(logsByMonth, date)),
  );
  return countCompleteDays(history) + pausedCompletions.length;
}
