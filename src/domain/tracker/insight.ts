import {PRAYERS, type Prayer} from '../prayer';
import {calculateOnTimePercent, countStatuses} from './rates';
import type {TrackedDay} from './trackedDays';

export interface Insight {
  type: 'improvement' | 'allOnTime' | 'strength' | 'prayedCount' | 'noPrayers';
  /** Days for `improvement`, percent for `strength`, and otherwise a count of prayers. */
  value: number;
  prayer?: Prayer;
}

const MIN_IMPROVEMENT_DAYS = 2;
const MIN_STRENGTH_DAYS = 3;
const MIN_STRENGTH_PERCENT = 70;

function findBestPrayer(
  type: Insight['type'],
  minValue: number,
  getValue: (prayer: Prayer) => number,
): Insight | null {
  const best = PRAYERS.map(prayer => ({type, prayer, value: getValue(prayer)})).reduce(
    (maximum, candidate) => (candidate.value > maximum.value ? candidate : maximum),
  );
  return best.value >= minValue ? best : null;
}

function findImprovement(days: TrackedDay[], previousDays: TrackedDay[]): Insight | null {
  return findBestPrayer('improvement', MIN_IMPROVEMENT_DAYS, prayer => {
    const counts = countStatuses(days, prayer);
    const previousCounts = countStatuses(previousDays, prayer);
    // A higher count alone may only reflect a pause, or untracked days, in the previous period.
    const hasRateImproved =
      previousCounts.untracked === 0 &&
      (calculateOnTimePercent(counts) ?? 0) > (calculateOnTimePercent(previousCounts) ?? 100);
    return hasRateImproved ? counts.onTime - previousCounts.onTime : 0;
  });
}

function findStrength(days: TrackedDay[]): Insight | null {
  return findBestPrayer('strength', MIN_STRENGTH_PERCENT, prayer => {
    const counts = countStatuses(days, prayer);
    return counts.onTime >= MIN_STRENGTH_DAYS ? (calculateOnTimePercent(counts) ?? 0) : 0;
  });
}

/** Selects one encouraging fact about `days`. `previousDays` is the equally long period before. */
export function selectInsight(days: TrackedDay[], previousDays: TrackedDay[]): Insight {
  const {onTime, late, missed} = countStatuses(days);
  const value = onTime + late;
  if (value === 0) {
    return {type: 'noPrayers', value};
  }
  if (late + missed === 0 && onTime >= PRAYERS.length) {
    return {type: 'allOnTime', value};
  }
  return findImprovement(days, previousDays) ?? findStrength(days) ?? {type: 'prayedCount', value};
}
