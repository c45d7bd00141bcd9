import {z} from 'zod';

export const achievementSchema = z.object({
  type: z.enum(['streak', 'onTimeRate', 'lessons', 'ramadanChallenges']),
  /** Days for `streak`, percent for `onTimeRate`, and otherwise a count. */
  value: z.int(),
});

/** A single figure that the user chooses to send to friends. */
export type Achievement = z.infer<typeof achievementSchema>;
