import {mapPrayers, type Prayer} from '../prayer';
import {selectInsight, type Insight} from './insight';
import type {TrackerHistory} from './prayerStatus';
import {calculateOnTimePercent, countStatuses} from './rates';
import {calculateStreaks, type Streaks} from './streaks';
import {listTrackedDays, MONTH_DAY_COUNT, type TrackedDay} from './trackedDays';
import {findOpenPause} from './trackingPause';

type StreakState = 'notStarted' | 'active' | 'broken' | 'paused';

/** `days`, the percentages and the insight cover the last 30 days. */
export interface TrackerSummary {
  streaks: Streaks;
  streakState: StreakState;
  days: TrackedDay[];
  onTimePercent: number | null;
  onTimePercentByPrayer: Record<Prayer, number | null>;
  insight: Insight;
}

function getStreakState({pauses}: TrackerHistory, {current, best}: Streaks): StreakState {
  if (findOpenPause(pauses)) {
    return 'paused';
  }
  if (current > 0) {
    return 'active';
  }
  return best > 0 ? 'broken' : 'notStarted';
}

export function summarizeHistory(history: TrackerHistory): TrackerSummary {
  const streaks = calculateStreaks(history);
  const twoPeriods = listTrackedDays(history, 2 * MONTH_DAY_COUNT);
  const days = twoPeriods.slice(MONTH_DAY_COUNT);
  return {
    streaks,
    streakState: getStreakState(history, streaks),
    days,
    onTimePercent: calculateOnTimePercent(countStatuses(days)),
    onTimePercentByPrayer: mapPrayers(prayer =>
      calculateOnTimePercent(countStatuses(days, prayer)),
    ),
    insight: selectInsight(days, twoPeriods.slice(0, MONTH_DAY_COUNT)),
  };
}
