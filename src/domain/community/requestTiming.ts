import {addMinutes} from 'date-fns/addMinutes';
import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import type {AlertSettings} from '../alerts/alertSettings';
import {listDates, shiftDate} from '../calendarDate';
import {PRAYERS} from '../prayer';
import type {PrayerCalendar} from '../prayerCalendar';
import type {PrayerTimes} from '../prayerTimes';

const MIN_EXCLUSION_DURATION_MIN = 10;
const MAX_JITTER_MIN = 10;
const STREAK_PUBLISH_INTERVAL_MS = 6 * millisecondsInHour;

interface ExclusionOptions {
  alertSettings: AlertSettings;
  /** In [0, 1). It moves the window's edges, which would otherwise reveal the times exactly. */
  jitter: number;
}

/** Ignores pauses, even those that mute alerts, so a pause never changes when requests are sent. */
function listPrayerAndAlertTimes(times: PrayerTimes, settings: AlertSettings): Date[] {
  return [
    ...PRAYERS.map(prayer => times[prayer]),
    ...PRAYERS.map(prayer => addMinutes(times[prayer], settings.prayers[prayer].offsetMin)),
    ...(settings.hasSuhoorReminder ? [addMinutes(times.suhoorEnd, -settings.suhoorLeadMin)] : []),
  ];
}

/**
 * Returns true around a prayer time or its alert. The app sends no automatic request then:
 * alerts wake the phone and the user, so such requests would reveal the location to the server.
 */
export function isNearPrayerTime(
  calendar: PrayerCalendar,
  now: Date,
  {alertSettings, jitter}: ExclusionOptions,
): boolean {
  const startMin = (jitter - 1) * MAX_JITTER_MIN;
  const endMin = MIN_EXCLUSION_DURATION_MIN + jitter * MAX_JITTER_MIN;
  const adjacentDates = listDates(shiftDate(calendar.getDate(now), -1), 3);
  return adjacentDates
    .flatMap(date => listPrayerAndAlertTimes(calendar.getTimes(date), alertSettings))
    .map(time => (now.getTime() - time.getTime()) / millisecondsInMinute)
    .some(elapsedMin => elapsedMin >= startMin && elapsedMin < endMin);
}

/** Depends on time alone: uploading on change would reveal when Isha is logged, and each pause. */
export function isStreakPublishDue(publishedAtMs: number | null, now: Date): boolean {
  // The absolute value covers a clock that was set back.
  return (
    publishedAtMs === null || Math.abs(now.getTime() - publishedAtMs) >= STREAK_PUBLISH_INTERVAL_MS
  );
}
