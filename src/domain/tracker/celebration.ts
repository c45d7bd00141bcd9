import {z} from 'zod';
import type {IsoDate} from '../calendarDate';
import type {Streaks} from './streaks';

const MILESTONES_DAYS = [3, 7, 14, 30, 40, 100, 365];

/** Filling in a past day can carry a streak beyond a milestone without ever equalling it. */
const MAX_OVERSHOOT_DAYS = 2;

export const celebrationSchema = z.object({
  /** Streak length in days. */
  milestone: z.number(),
  /** The tracking date on which it is shown. */
  date: z.iso.date(),
  isDismissed: z.boolean(),
});
export type Celebration = z.infer<typeof celebrationSchema>;

function findNewMilestone(
  latest: Celebration | null,
  {current, firstDate}: Streaks,
): number | undefined {
  const celebratedDays = latest && firstDate && latest.date >= firstDate ? latest.milestone : 0;
  return MILESTONES_DAYS.find(
    days => days > celebratedDays && days <= current && current <= days + MAX_OVERSHOOT_DAYS,
  );
}

/** Opens a celebration once per milestone of a streak. Returns `latest` itself if nothing changes. */
export function getNextCelebration(
  latest: Celebration | null,
  streaks: Streaks,
  today: IsoDate,
): Celebration | null {
  const milestone = findNewMilestone(latest, streaks);
  if (milestone !== undefined) {
    return {milestone, date: today, isDismissed: false};
  }
  if (!latest || latest.isDismissed) {
    return latest;
  }
  const isOutdated = latest.date !== today || streaks.current < latest.milestone;
  return isOutdated ? {...latest, isDismissed: true} : latest;
}
