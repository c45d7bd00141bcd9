import {millisecondsInDay} from 'date-fns/constants';
import {z} from 'zod';
import {achievementSchema, type Achievement} from '../achievement';
import {friendSchema, type Friend} from './friend';
import {inboxPageSchema} from './message';
import {sentNudgeSchema} from './sentNudges';

const sentAchievementSchema = achievementSchema.extend({
  recipientIds: z.array(z.string()),
  /** Epoch milliseconds. */
  sentAt: z.number(),
});
type SentAchievement = z.infer<typeof sentAchievementSchema>;

/** What the phone keeps about a joined profile, apart from its token. */
export const membershipSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  inviteCode: z.string(),
  showsStreak: z.boolean(),
  /** Epoch milliseconds; null until the first scheduled upload. */
  streakPublishedAt: z.number().nullable(),
  friends: z.array(friendSchema),
  /** The first page only. */
  inbox: inboxPageSchema,
  sentNudges: z.array(sentNudgeSchema),
  sentAchievements: z.array(sentAchievementSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

export function createMembership(
  profile: Pick<Membership, 'userId' | 'displayName' | 'inviteCode' | 'showsStreak'>,
): Membership {
  return {
    ...profile,
    streakPublishedAt: null,
    friends: [],
    inbox: {messages: [], unreadCount: 0, nextCursor: null},
    sentNudges: [],
    sentAchievements: [],
  };
}

/** Returns the achievements sent in the 24 hours before `now`. */
export function listRecentAchievements(membership: Membership, now: Date): SentAchievement[] {
  return membership.sentAchievements.filter(
    ({sentAt}) => now.getTime() - sentAt < millisecondsInDay,
  );
}

/** Returns the friends who have not received `achievement` in the last 24 hours. */
export function listPendingRecipients(
  membership: Membership,
  achievement: Achievement,
  now: Date,
): Friend[] {
  const recipientIds = new Set(
    listRecentAchievements(membership, now)
      .filter(({type, value}) => type === achievement.type && value === achievement.value)
      .flatMap(sent => sent.recipientIds),
  );
  return membership.friends.filter(({userId}) => !recipientIds.has(userId));
}
