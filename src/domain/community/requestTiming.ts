import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {listDates, shiftDate} from '../calendarDate';
import {PRAYERS, type Prayer} from '../prayer';
import type {PrayerCalendar} from '../prayerCalendar';

const EXCLUSION_DURATION_MIN = 10;
const MAX_JITTER_MIN = 10;
const STREAK_PUBLISH_INTERVAL_MS = 6 * millisecondsInHour;

interface ExclusionOptions {
  alertOffsetsMin: Record<Prayer, number>;
  /** In [0, 1). It moves the window's edges, which would otherwise reveal the times exactly. */
  jitter: number;
}

/**
 * Returns true around a prayer time or its alert. The app sends no automatic request then:
 * alerts wake the phone and the user, so such requests would reveal the location to the server.
 */
export function isNearPrayerTime(
  calendar: PrayerCalendar,
  now: Date,
  {alertOffsetsMin, jitter}: ExclusionOptions,
): boolean {
  const startMin = (jitter - 1) * MAX_JITTER_MIN;
  const endMin = EXCLUSION_DURATION_MIN + jitter * MAX_JITTER_MIN;
  const isInWindow = (elapsedMin: number): boolean => elapsedMin >= startMin && elapsedMin < endMin;

  return listDates(shiftDate(calendar.getDate(now), -1), 3).some(date =>
    PRAYERS.some(prayer => {
      const elapsedMin =
        (now.getTime() - calendar.getTimes(date)[prayer].getTime()) / millisecondsInMinute;
      return isInWindow(elapsedMin) || isInWindow(elapsedMin - alertOffsetsMin[prayer]);
    }),
  );
}

/** Depends on time alone: uploading on change would reveal when Isha is logged, and each pause. */
export function isStreakPublishDue(publishedAtMs: number | null, now: Date): boolean {
  // The absolute value covers a clock that was set back.
  return (
    publishedAtMs === null || Math.abs(now.getTime() - publishedAtMs) >= STREAK_PUBLISH_INTERVAL_MS
  );
}
