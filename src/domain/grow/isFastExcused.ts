import {isTrackingPaused} from '../tracker/isTrackingPaused';
import type {TrackerHistory} from '../tracker/prayerStatus';
import {listPausesBetween} from '../tracker/trackingPause';

/** The tracking date has no fast if a pause covers any part of it. */
export function isFastExcused(history: TrackerHistory): boolean {
  const {date} = history.currentSlot;
  return isTrackingPaused(history) || listPausesBetween(history.pauses, date, date).length > 0;
}
