import type {TrackerHistory} from '../tracker/prayerStatus';
import {findPause} from '../tracker/trackingPause';

/** An open pause counts at once, even if its first excused prayer has yet to start. */
export function isTrackingPaused({pauses, currentSlot}: TrackerHistory): boolean {
  return pauses.some(({end}) => end === null) || findPause(pauses, currentSlot) !== undefined;
}
