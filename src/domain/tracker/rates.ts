import {PRAYERS, type Prayer} from '../prayer';
import type {PrayerStatus} from './prayerStatus';
import type {TrackedDay} from './trackedDays';

export type StatusCounts = Record<PrayerStatus, number>;

/** Counts the statuses of `prayer` in `days`, or of all five prayers if it is omitted. */
export function countStatuses(days: TrackedDay[], prayer?: Prayer): StatusCounts {
  const counts = {onTime: 0, late: 0, missed: 0, excused: 0, due: 0, upcoming: 0, untracked: 0};
  for (const {statuses} of days) {
    statuses.forEach((status, index) => {
      if (!prayer || prayer === PRAYERS[index]) {
        counts[status] += 1;
      }
    });
  }
  return counts;
}

/** Returns a whole percentage of the on-time, late and missed prayers, or null if there are none. */
export function calculateOnTimePercent({onTime, late, missed}: StatusCounts): number | null {
  const gradedCount = onTime + late + missed;
  return gradedCount === 0 ? null : Math.round((100 * onTime) / gradedCount);
}
