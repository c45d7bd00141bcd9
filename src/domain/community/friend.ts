import {z} from 'zod';
import {messageSchema} from './message';

export const friendSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  /** Null when hidden or out of date. */
  streak: z.int().nullable(),
  lastAchievement: messageSchema.pick({body: true, achievement: true, createdAt: true}).nullable(),
});
export type Friend = z.infer<typeof friendSchema>;
