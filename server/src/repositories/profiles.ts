import {randomUUID} from 'node:crypto';
import type {Database} from 'better-sqlite3';
import {ApiError} from '../domain/errors.js';
import {generateInviteCode} from '../domain/inviteCode.js';
import {formatInstant, formatUtcDate} from '../domain/time.js';
import {generateToken, hashToken} from '../domain/token.js';
import type {
  CreatedProfile,
  CreateProfileRequest,
  Profile,
  UpdateProfileRequest,
} from '../schemas/profiles.js';

export interface ProfileRepository {
  createProfile(fields: CreateProfileRequest, nowMs: number): CreatedProfile;
  /** Returns the id of the profile that owns `token`, and records its use on today's UTC date. */
  authenticateToken(token: string, nowMs: number): number | undefined;
  findIdByInviteCode(inviteCode: string): number | undefined;
  /** Throws UNAUTHORIZED if the profile was deleted after the request was authenticated. */
  getProfile(profileId: number): Profile;
  updateProfile(profileId: number, changes: UpdateProfileRequest, nowMs: number): void;
  replaceInviteCode(profileId: number): void;
  /** One statement, which cascades to friendships and to sent and received messages. */
  deleteProfile(profileId: number): void;
}

type ProfileRow = Omit<Profile, 'createdAt'> & {createdAt: number};

export function createProfileRepository(database: Database): ProfileRepository {
  const insertProfile = database.prepare(`
    INSERT INTO profiles (user_id, display_name, streak, streak_updated_at, invite_code,
      token_hash, push_token, created_at, last_used_date)
    VALUES (:userId, :displayName, :streak, iif(:streak IS NULL, NULL, :nowMs), :inviteCode,
      :tokenHash, :pushToken, :nowMs, :today)`);
  const selectByTokenHash = database.prepare<[string], {id: number; lastUsedDate: string}>(
    'SELECT id, last_used_date AS lastUsedDate FROM profiles WHERE token_hash = ?',
  );
  const selectByInviteCode = database.prepare<[string], {id: number}>(
    'SELECT id FROM profiles WHERE invite_code = ?',
  );
  const selectById = database.prepare<[number], ProfileRow>(`
    SELECT user_id AS userId, display_name AS displayName, invite_code AS inviteCode, streak,
      push_token AS pushToken, created_at AS createdAt
    FROM profiles WHERE id = ?`);
  const updateLastUse = database.prepare('UPDATE profiles SET last_used_date = ? WHERE id = ?');
  const updateName = database.prepare('UPDATE profiles SET display_name = ? WHERE id = ?');
  const updatePushToken = database.prepare('UPDATE profiles SET push_token = ? WHERE id = ?');
  const updateInviteCode = database.prepare('UPDATE profiles SET invite_code = ? WHERE id = ?');
  const updateStreak = database.prepare(`
    UPDATE profiles SET streak = :streak, streak_updated_at = iif(:streak IS NULL, NULL, :nowMs)
    WHERE id = :profileId`);
  const deleteById = database.prepare('DELETE FROM profiles WHERE id = ?');

  function isInviteCodeTaken(inviteCode: string): boolean {
    return selectByInviteCode.get(inviteCode) !== undefined;
  }

  return {
    createProfile({displayName, streak = null, pushToken = null}, nowMs) {
      const userId = randomUUID();
      const inviteCode = generateInviteCode(isInviteCodeTaken);
      const token = generateToken();
      insertProfile.run({
        userId,
        displayName,
        streak,
        inviteCode,
        tokenHash: hashToken(token),
        pushToken,
        nowMs,
        today: formatUtcDate(nowMs),
      });
      return {userId, inviteCode, token};
    },

    authenticateToken(token, nowMs) {
      const row = selectByTokenHash.get(hashToken(token));
      const today = formatUtcDate(nowMs);
      if (row && row.lastUsedDate < today) {
        updateLastUse.run(today, row.id);
      }
      return row?.id;
    },

    findIdByInviteCode: inviteCode => selectByInviteCode.get(inviteCode)?.id,

    getProfile(profileId) {
      const row = selectById.get(profileId);
      if (!row) {
        throw new ApiError('UNAUTHORIZED');
      }
      return {...row, createdAt: formatInstant(row.createdAt)};
    },

    updateProfile: database.transaction(
      (
        profileId: number,
        {displayName, pushToken, streak}: UpdateProfileRequest,
        nowMs: number,
      ) => {
        if (displayName !== undefined) {
          updateName.run(displayName, profileId);
        }
        if (pushToken !== undefined) {
          updatePushToken.run(pushToken, profileId);
        }
        if (streak !== undefined) {
          updateStreak.run({profileId, streak, nowMs});
        }
      },
    ),

    replaceInviteCode(profileId) {
      updateInviteCode.run(generateInviteCode(isInviteCodeTaken), profileId);
    },

    deleteProfile(profileId) {
      deleteById.run(profileId);
    },
  };
}
