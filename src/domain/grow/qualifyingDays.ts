import {isDayComplete} from '../tracker/monthRuns';
import {getDayLogs} from '../tracker/prayerLog';
import type {TrackerHistory} from '../tracker/prayerStatus';
import {countCompleteDays} from '../tracker/streaks';
import {listPausesBetween} from '../tracker/trackingPause';
import type {ChallengeCompletion} from './challenges';

/** Counts the days that open a lesson: all five prayers, or the challenge on a paused day. */
export function countQualifyingDays(
  history: TrackerHistory,
  completions: ChallengeCompletion[],
): number {
  const pausedCompletions = completions.filter(
    ({id: date}) =>
      listPausesBetween(history.pauses, date, date).length > 0 &&
      !isDayComplete(getDayLogs(history.logsByMonth, date)),
  );
  return countCompleteDays(history) + pausedCompletions.length;
}
