import type {PrayerSlot} from '../../domain/prayerSlot';
import {getTrackingDate} from '../../domain/prayerTimeline';
import {isDateEditable} from '../../domain/tracker/editWindow';
import {gradePrayer, type Grade} from '../../domain/tracker/grading';
import type {AppContext} from '../appContext';
import {findLog, writeStatus} from './writeLog';

/** `unavailable`: there is no location, the month is unread, or the date is past the edit window. */
export type LogOutcome = Grade | 'notStarted' | 'alreadyLogged' | 'unavailable';

/** Logs `slot` as prayed now, replacing the status of an existing log. */
export function writeGradedLog(
  context: AppContext,
  slot: PrayerSlot,
): Exclude<LogOutcome, 'alreadyLogged'> {
  const calendar = context.stores.prayerCalendar.getState();
  const now = context.services.clock.getNow();
  if (!calendar || !isDateEditable(slot.date, getTrackingDate(calendar, now))) {
    return 'unavailable';
  }
  const grade = gradePrayer(calendar, slot, now);
  if (grade === 'notStarted') {
    return grade;
  }
  return writeStatus(context, slot, grade) ? grade : 'unavailable';
}

/** Logs `slot` as prayed now. It never changes an existing log. */
export function logPrayer(context: AppContext, slot: PrayerSlot): LogOutcome {
  return findLog(context, slot) ? 'alreadyLogged' : writeGradedLog(context, slot);
}
