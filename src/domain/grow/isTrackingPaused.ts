import type {TrackerHistory} from '../tracker/prayerStatus';
import {findOpenPause, findPause} from '../tracker/trackingPause';

/** An open pause counts at once, even if its first excused prayer has yet to start. */
export function isTrackingPaused({pauses, currentSlot}: TrackerHistory): boolean {
  return (findOpenPause(pauses) ?? findPause(pauses, currentSlot)) !== undefined;
}
