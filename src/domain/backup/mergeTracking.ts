import {toEpochDay} from '../calendarDate';
import {compareSlots, getNextSlot, type PrayerSlot} from '../prayerSlot';
import type {TrackingPause} from '../tracker/trackingPause';
import {mergeById} from './mergeById';
import type {BackupRecords} from './records';

const MAX_TRANSFER_AGE_DAYS = 1;

type ImportedPauses = Pick<BackupRecords, 'pauses' | 'exportSlot'>;

export interface ImportTarget {
  currentSlot: PrayerSlot;
  isOnboarding: boolean;
}

function getEarlierSlot(first: PrayerSlot, second: PrayerSlot): PrayerSlot {
  return compareSlots(first, second) <= 0 ? first : second;
}

/** True if a new phone is set up from a backup so recent that its pauses still describe today. */
export function isDeviceTransfer(exportSlot: PrayerSlot, target: ImportTarget): boolean {
  const ageDays = toEpochDay(target.currentSlot.date) - toEpochDay(exportSlot.date);
  return target.isOnboarding && Math.abs(ageDays) <= MAX_TRANSFER_AGE_DAYS;
}

/** Ends every pause at `latestEnd` or earlier, and drops those that then cover no prayer. */
function truncatePauses(pauses: TrackingPause[], latestEnd: PrayerSlot): TrackingPause[] {
  return pauses
    .map(pause => ({...pause, end: getEarlierSlot(pause.end ?? latestEnd, latestEnd)}))
    .filter(({start, end}) => compareSlots(start, end) < 0);
}

/**
 * Merges by id. Except in a device transfer, an imported pause ends with the export, so it
 * never excuses or mutes a later prayer.
 */
export function mergePauses(
  local: TrackingPause[],
  {pauses, exportSlot}: ImportedPauses,
  target: ImportTarget,
): TrackingPause[] {
  if (isDeviceTransfer(exportSlot, target)) {
    return mergeById(local, pauses);
  }
  return mergeById(local, truncatePauses(pauses, getNextSlot(exportSlot)));
}

/** Missed prayers are derived from the start, so the later one would erase those before it. */
export function mergeTrackingStart(local: PrayerSlot | null, imported: PrayerSlot): PrayerSlot {
  return getEarlierSlot(local ?? imported, imported);
}
