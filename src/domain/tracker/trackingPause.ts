import {z} from 'zod';
import type {IsoDate} from '../calendarDate';
import {compareSlots, prayerSlotSchema, type PrayerSlot} from '../prayerSlot';

/** Bounds are prayers, not instants, so a change of location or method never moves them. */
export const trackingPauseSchema = z.object({
  id: z.string(),
  /** The first excused prayer. */
  start: prayerSlotSchema,
  /** The first prayer that is required again, or null while the pause is open. */
  end: prayerSlotSchema.nullable(),
  mutesAlerts: z.boolean(),
});
export type TrackingPause = z.infer<typeof trackingPauseSchema>;

export function findPause(pauses: TrackingPause[], slot: PrayerSlot): TrackingPause | undefined {
  return pauses.find(
    ({start, end}) => compareSlots(start, slot) <= 0 && (!end || compareSlots(slot, end) < 0),
  );
}

/** Returns the pauses that cover a prayer from `firstDate` to `lastDate`, inclusive. */
export function listPausesBetween(
  pauses: TrackingPause[],
  firstDate: IsoDate,
  lastDate: IsoDate,
): TrackingPause[] {
  return pauses.filter(
    ({start, end}) =>
      start.date <= lastDate &&
      (!end || end.date > firstDate || (end.date === firstDate && end.prayer !== 'fajr')),
  );
}

export function findOpenPause(pauses: TrackingPause[]): TrackingPause | undefined {
  return pauses.find(({end}) => end === null);
}

/** Adds `pause`, or replaces the one with its id. A pause that covers no prayer is removed. */
export function upsertPause(pauses: TrackingPause[], pause: TrackingPause): TrackingPause[] {
  const otherPauses = pauses.filter(({id}) => id !== pause.id);
  const isEmpty = pause.end !== null && compareSlots(pause.end, pause.start) <= 0;
  return isEmpty ? otherPauses : [...otherPauses, pause];
}
