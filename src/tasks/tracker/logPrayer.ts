import uuid from 'react-native-uuid';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {gradePrayer, type Grade} from '../../domain/tracker/grading';
import {getDayLogs} from '../../domain/tracker/prayerLog';
import type {AppContext} from '../appContext';

export type LogOutcome = Grade | 'notStarted' | 'alreadyLogged' | 'unavailable';

/** Logs `slot` as prayed now. It never changes an existing log. */
export function logPrayer({services, stores}: AppContext, slot: PrayerSlot): LogOutcome {
  const calendar = stores.prayerCalendar.getState();
  if (!calendar) {
    return 'unavailable';
  }
  if (getDayLogs(stores.prayerLogs.getState().logsByMonth, slot.date)[slot.prayer]) {
    return 'alreadyLogged';
  }
  const now = services.clock.getNow();
  const grade = gradePrayer(calendar, slot, now);
  if (grade === 'notStarted') {
    return grade;
  }
  const log = {id: uuid.v4(), status: grade, loggedAt: now.getTime()};
  const isSaved = stores.prayerLogs.updateDay(slot.date, logs => ({...logs, [slot.prayer]: log}));
  return isSaved ? grade : 'unavailable';
}
