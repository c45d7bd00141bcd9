import type {Database} from 'better-sqlite3';
import {STREAK_LIFETIME_MS} from '../domain/limits.js';
import {getEarliestNudgeDate} from '../domain/messageContent.js';
import {formatInstant} from '../domain/time.js';
import type {Friend} from '../schemas/friends.js';
import type {Prayer} from '../schemas/messages.js';
import {convertToAchievement, type AchievementColumns} from './messageRows.js';

export interface FriendListRepository {
  /** Returns the friends of `profileId`, keyed by their profile id. */
  listFriends(profileId: number, nowMs: number): Map<number, Friend>;
}

type FriendRow = [friendId: number, userId: string, displayName: string, streak: number | null];
type AchievementRow = AchievementColumns & {friendId: number; body: string; createdAt: number};
type NudgeRow = {friendId: number; prayer: Prayer; date: string; createdAt: number};

export function createFriendListRepository(database: Database): FriendListRepository {
  const selectFriends = database
    .prepare<[number, number], FriendRow>(
      `
    SELECT friend_id, user_id, display_name, iif(streak_updated_at > ?, streak, NULL)
    FROM friendships JOIN profiles ON profiles.id = friend_id
    WHERE profile_id = ? ORDER BY friend_id`,
    )
    .raw();
  const selectLastAchievements = database.prepare<[number], AchievementRow>(`
    SELECT sender_id AS friendId, body, achievement_type AS achievementType,
      achievement_value AS achievementValue, created_at AS createdAt
    FROM messages WHERE id IN (
      SELECT max(id) FROM messages WHERE recipient_id = ? AND kind = 'achievement'
      GROUP BY sender_id)`);
  const selectRecentNudges = database.prepare<[number, string], NudgeRow>(`
    SELECT recipient_id AS friendId, prayer, prayer_date AS date, created_at AS createdAt
    FROM messages WHERE sender_id = ? AND prayer_date >= ? ORDER BY id`);

  return {
    listFriends(profileId, nowMs) {
      const friends = new Map<number, Friend>();
      for (const [friendId, userId, displayName, streak] of selectFriends.all(
        nowMs - STREAK_LIFETIME_MS,
        profileId,
      )) {
        friends.set(friendId, {
          userId,
          displayName,
          streak,
          lastAchievement: null,
          recentNudges: [],
        });
      }
      for (const row of selectLastAchievements.all(profileId)) {
        const friend = friends.get(row.friendId);
        if (friend) {
          friend.lastAchievement = {
            body: row.body,
            achievement: convertToAchievement(row),
            createdAt: formatInstant(row.createdAt),
          };
        }
      }
      for (const {friendId, prayer, date, createdAt} of selectRecentNudges.all(
        profileId,
        getEarliestNudgeDate(nowMs),
      )) {
        friends
          .get(friendId)
          ?.recentNudges.push({prayer, date, createdAt: formatInstant(createdAt)});
      }
      return friends;
    },
  };
}
