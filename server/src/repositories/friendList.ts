import assert from 'node:assert/strict';
import type {Database} from 'better-sqlite3';
import {STREAK_LIFETIME_MS} from '../domain/limits.js';
import {getEarliestNudgeDate} from '../domain/messageContent.js';
import type {Friend} from '../schemas/friends.js';

export interface FriendListRepository {
  /** Returns a serialized FriendList: SQLite builds it faster than rows convert to objects. */
  getFriendListJson(profileId: number, nowMs: number): string;
  /** `friendId` must be a friend of `profileId`. */
  getFriend(profileId: number, friendId: number, nowMs: number): Friend;
}

const CREATED_AT = `strftime('%Y-%m-%dT%H:%M:%fZ', created_at / 1000.0, 'unixepoch')`;

const SELECT_LAST_ACHIEVEMENT = `
  SELECT json_object(
    'body', body,
    'achievement', iif(achievement_type IS NULL, NULL,
      json_object('type', achievement_type, 'value', achievement_value)),
    'createdAt', ${CREATED_AT})
  FROM messages INDEXED BY achievement_messages
  WHERE recipient_id = profile_id AND sender_id = friend_id AND kind = 'achievement'
  ORDER BY sequence DESC LIMIT 1`;

const SELECT_RECENT_NUDGES = `
  SELECT json_group_array(
    json_object('prayer', prayer, 'date', prayer_date, 'createdAt', ${CREATED_AT}))
  FROM messages
  WHERE sender_id = profile_id AND recipient_id = friend_id AND prayer_date >= :earliestNudgeDate`;

const FRIEND_JSON = `json_object(
  'userId', user_id,
  'displayName', display_name,
  'streak', iif(streak_updated_at > :streakCutoffMs, streak, NULL),
  'lastAchievement', (${SELECT_LAST_ACHIEVEMENT}),
  'recentNudges', (${SELECT_RECENT_NUDGES}))`;

const FROM_FRIENDS = `
  FROM friendships JOIN profiles ON profiles.id = friend_id WHERE profile_id = :profileId`;

function getCutoffs(nowMs: number): {streakCutoffMs: number; earliestNudgeDate: string} {
  return {
    streakCutoffMs: nowMs - STREAK_LIFETIME_MS,
    earliestNudgeDate: getEarliestNudgeDate(nowMs),
  };
}

export function createFriendListRepository(database: Database): FriendListRepository {
  const selectAll = database
    .prepare<object, string>(`SELECT json_group_array(${FRIEND_JSON}) ${FROM_FRIENDS}`)
    .pluck();
  const selectOne = database
    .prepare<object, string>(`SELECT ${FRIEND_JSON} ${FROM_FRIENDS} AND friend_id = :friendId`)
    .pluck();

  return {
    getFriendListJson(profileId, nowMs) {
      return `{"friends":${selectAll.get({profileId, ...getCutoffs(nowMs)})}}`;
    },

    getFriend(profileId, friendId, nowMs) {
      const json = selectOne.get({profileId, friendId, ...getCutoffs(nowMs)});
      assert(json, 'friendId is not a friend of profileId');
      return JSON.parse(json) as Friend;
    },
  };
}
