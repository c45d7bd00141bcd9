import {parseDisplayName} from '../../../src/domain/community/displayName';
import type {ApiSchemas} from '../../../src/services/communityApi';
import {generateId, type FakeDatabase, type RouteContext} from './database';

const CODE_RADIX = 36;
const BASE_INVITE_CODE = parseInt('K7MD4XQ0', CODE_RADIX);

function generateInviteCode(database: FakeDatabase): string {
  database.lastSerialNumber += 1;
  return (BASE_INVITE_CODE + database.lastSerialNumber).toString(CODE_RADIX).toUpperCase();
}

export function createProfile(
  database: FakeDatabase,
  {displayName, streak = null, pushToken = null}: ApiSchemas['CreateProfileRequest'],
): ApiSchemas['CreatedProfile'] {
  const now = database.clock.getNow();
  const userId = generateId(database);
  const inviteCode = generateInviteCode(database);
  const token = `token-${userId}`;
  database.accounts.push({
    token,
    profile: {
      userId,
      displayName: parseDisplayName(displayName),
      inviteCode,
      streak,
      pushToken,
      createdAt: now.toISOString(),
    },
    streakUpdatedAt: now,
    friendIds: new Set(),
  });
  return {userId, inviteCode, token};
}

export function getProfile({caller}: RouteContext): ApiSchemas['Profile'] {
  return caller.profile;
}

export function updateProfile(
  {database, caller}: RouteContext,
  request: ApiSchemas['UpdateProfileRequest'],
): ApiSchemas['Profile'] {
  const {profile} = caller;
  const {
    displayName = profile.displayName,
    streak = profile.streak,
    pushToken = profile.pushToken,
  } = request;
  caller.profile = {...profile, displayName: parseDisplayName(displayName), streak, pushToken};
  if (request.streak !== undefined) {
    caller.streakUpdatedAt = database.clock.getNow();
  }
  database.messages = database.messages.map(message =>
    message.fromId === profile.userId
      ? {...message, fromDisplayName: caller.profile.displayName}
      : message,
  );
  return caller.profile;
}

export function replaceInviteCode({database, caller}: RouteContext): ApiSchemas['Profile'] {
  caller.profile = {...caller.profile, inviteCode: generateInviteCode(database)};
  return caller.profile;
}

export function deleteProfile({database, caller}: RouteContext): void {
  const {userId} = caller.profile;
  database.accounts = database.accounts.filter(account => account !== caller);
  database.accounts.forEach(account => account.friendIds.delete(userId));
  database.messages = database.messages.filter(
    ({fromId, toId}) => fromId !== userId && toId !== userId,
  );
}
