import {z} from 'zod';
import {shiftDate} from '../calendarDate';
import {compareSlots, prayerSlotSchema, type PrayerSlot} from '../prayerSlot';

export const sentNudgeSchema = prayerSlotSchema.extend({
  toId: z.string(),
  /** Epoch milliseconds. */
  sentAt: z.number(),
});
type SentNudge = z.infer<typeof sentNudgeSchema>;

/** Appends `nudge`, and drops those dated more than a day before it. */
export function addSentNudge(nudges: SentNudge[], nudge: SentNudge): SentNudge[] {
  const firstDate = shiftDate(nudge.date, -1);
  return [...nudges.filter(({date}) => date >= firstDate), nudge];
}

/** Returns when the user nudged `friendId` for `slot`, or null. */
export function findNudgeTime(
  nudges: SentNudge[],
  friendId: string,
  slot: PrayerSlot,
): Date | null {
  const nudge = nudges.find(sent => sent.toId === friendId && compareSlots(sent, slot) === 0);
  return nudge ? new Date(nudge.sentAt) : null;
}
