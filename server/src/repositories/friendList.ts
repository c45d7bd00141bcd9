import assert from 'node:assert/strict';
import type {Database} from 'better-sqlite3';
import {STREAK_LIFETIME_MS} from '../domain/limits.js';
import type {Friend} from '../schemas/friends.js';

export interface FriendListRepository {
  /** Returns a serialized FriendList: SQLite builds it faster than rows convert to objects. */
  getFriendListJson(profileId: number, nowMs: number): string;
  /** `friendId` must be a friend of `profileId`. */
  getFriend(profileId: number, friendId: number, nowMs: number): Friend;
}

const SELECT_LAST_ACHIEVEMENT = `
  SELECT json_object(
    'body', body,
    'achievement', iif(achievement_type IS NULL, NULL,
      json_object('type', achievement_type, 'value', achievement_value)),
    'createdAt', strftime('%Y-%m-%dT%H:%M:%fZ', created_at / 1000.0, 'unixepoch'))
  FROM messages INDEXED BY achievement_messages
  WHERE recipient_id = profile_id AND sender_id = friend_id AND kind = 'achievement'
  ORDER BY sequence DESC LIMIT 1`;

const FRIEND_JSON = `json_object(
  'userId', user_id,
  'displayName', display_name,
  'streak', iif(streak_updated_at > :nowMs - ${STREAK_LIFETIME_MS}, streak, NULL),
  'lastAchievement', (${SELECT_LAST_ACHIEVEMENT}))`;

const FROM_FRIENDS = `
  FROM friendships JOIN profiles ON profiles.id = friend_id WHERE profile_id = :profileId`;

export function createFriendListRepository(database: Database): FriendListRepository {
  const selectAll = database
    .prepare<object, string>(`SELECT json_group_array(${FRIEND_JSON}) ${FROM_FRIENDS}`)
    .pluck();
  const selectOne = database
    .prepare<object, string>(`SELECT ${FRIEND_JSON} ${FROM_FRIENDS} AND friend_id = :friendId`)
    .pluck();

  return {
    getFriendListJson(profileId, nowMs) {
      return `{"friends":${selectAll.get({profileId, nowMs})}}`;
    },

    getFriend(profileId, friendId, nowMs) {
      const json = selectOne.get({profileId, friendId, nowMs});
      assert(json, 'friendId is not a friend of profileId');
      return JSON.parse(json) as Friend;
    },
  };
}
