import {z} from 'zod';
import {prayerSlotSchema} from '../prayerSlot';
import {messageSchema} from './message';

export const friendSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  /** Null when hidden or out of date. */
  streak: z.int().nullable(),
  lastAchievement: messageSchema.pick({body: true, achievement: true, createdAt: true}).nullable(),
  /** The user's nudges to this friend. */
  recentNudges: z.array(prayerSlotSchema.extend({createdAt: z.iso.datetime()})),
});
export type Friend = z.infer<typeof friendSchema>;
