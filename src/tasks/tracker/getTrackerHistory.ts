import type {PrayerSlot} from '../../domain/prayerSlot';
import {getCurrentSlot} from '../../domain/prayerTimeline';
import type {LogsByMonth} from '../../domain/tracker/prayerLog';
import type {TrackerHistory} from '../../domain/tracker/prayerStatus';
import type {Tracking} from '../../store/trackerStores';
import type {AppContext} from '../appContext';

export function buildTrackerHistory(
  logsByMonth: LogsByMonth,
  {pauses, trackingStart}: Tracking,
  currentSlot: PrayerSlot,
): TrackerHistory {
  return {logsByMonth, pauses, trackingStart: trackingStart ?? currentSlot, currentSlot};
}

/**
 * Returns null until a location is set and the pauses are loaded. Older months are absent until
 * the prayer log store's status is `ready`, so check that before deriving a streak.
 */
export function getTrackerHistory({services, stores}: AppContext): TrackerHistory | null {
  const calendar = stores.prayerCalendar.getState();
  const tracking = stores.tracking.getState();
  if (!calendar || tracking.status !== 'ready') {
    return null;
  }
  const currentSlot = getCurrentSlot(calendar, services.clock.getNow());
  return buildTrackerHistory(stores.prayerLogs.getState().logsByMonth, tracking.data, currentSlot);
}
