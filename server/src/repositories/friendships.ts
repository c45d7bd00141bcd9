import type {Database} from 'better-sqlite3';
import {ApiError} from '../domain/errors.js';
import {MAX_FRIEND_COUNT} from '../domain/limits.js';

export interface FriendshipRepository {
  /** Returns the profile id of `userId` if that user is a friend of `profileId`. */
  findFriendId(profileId: number, userId: string): number | undefined;
  /** Throws an ApiError if a new friendship would exceed either side's friend limit. */
  addFriendship(profileId: number, friendId: number, nowMs: number): {isNew: boolean};
  removeFriendship(profileId: number, friendId: number): void;
}

export function createFriendshipRepository(database: Database): FriendshipRepository {
  const selectFriend = database.prepare<[number, string], {friendId: number}>(`
    SELECT friend_id AS friendId FROM friendships
    WHERE profile_id = ? AND friend_id = (SELECT id FROM profiles WHERE user_id = lower(?))`);
  const selectFriendship = database.prepare(
    'SELECT 1 FROM friendships WHERE profile_id = ? AND friend_id = ?',
  );
  const countFriends = database
    .prepare<[number], number>('SELECT count(*) FROM friendships WHERE profile_id = ?')
    .pluck();
  const insertFriendship = database.prepare(`
    INSERT INTO friendships (profile_id, friend_id, created_at)
    VALUES (:profileId, :friendId, :nowMs), (:friendId, :profileId, :nowMs)`);
  const deleteFriendship = database.prepare(
    'DELETE FROM friendships WHERE profile_id = ? AND friend_id = ?',
  );

  function isAtFriendLimit(profileId: number): boolean {
    return (countFriends.get(profileId) ?? 0) >= MAX_FRIEND_COUNT;
  }

  return {
    findFriendId: (profileId, userId) => selectFriend.get(profileId, userId)?.friendId,

    // The calls are synchronous, so no other request runs between the checks and the insert.
    addFriendship(profileId, friendId, nowMs) {
      if (selectFriendship.get(profileId, friendId)) {
        return {isNew: false};
      }
      if (isAtFriendLimit(profileId)) {
        throw new ApiError('FRIEND_LIMIT_REACHED');
      }
      if (isAtFriendLimit(friendId)) {
        throw new ApiError('OTHER_FRIEND_LIMIT_REACHED');
      }
      insertFriendship.run({profileId, friendId, nowMs});
      return {isNew: true};
    },

    removeFriendship(profileId, friendId) {
      deleteFriendship.run(profileId, friendId);
    },
  };
}
