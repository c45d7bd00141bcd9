import type {TrackerHistory} from './prayerStatus';
import {findOpenPause, findPause} from './trackingPause';

/** An open pause counts at once, even if its first excused prayer has yet to start. */
export function isTrackingPaused({pauses, currentSlot}: TrackerHistory): boolean {
  return (findOpenPause(pauses) ?? findPause(pauses, currentSlot)) !== undefined;
}
