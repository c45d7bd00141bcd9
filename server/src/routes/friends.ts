import {ApiError} from '../domain/errors.js';
import {normalizeInviteCode} from '../domain/inviteCode.js';
import {MAX_UNKNOWN_INVITE_CODES_PER_HOUR} from '../domain/limits.js';
import {HOUR_MS} from '../domain/time.js';
import {createRateLimiter} from '../plugins/rateLimiter.js';
import type {Repositories} from '../repositories/index.js';
import {createReference, IdParameters, NoContent} from '../schemas/common.js';
import {describeErrors} from '../schemas/errors.js';
import {AddFriendRequest, Friend, FriendList} from '../schemas/friends.js';
import type {TypedApp} from './types.js';

const LIST_FRIENDS = {
  operationId: 'listFriends',
  summary: "List the caller's friends",
  response: {
    200: createReference(FriendList, {description: 'All friends'}),
    ...describeErrors('UNAUTHORIZED', 'RATE_LIMITED'),
  },
};

const ADD_FRIEND = {
  operationId: 'addFriend',
  summary: 'Create a friendship with the owner of an invite code, for both sides',
  body: createReference(AddFriendRequest),
  response: {
    200: createReference(Friend, {description: 'Already a friend; nothing changed'}),
    201: createReference(Friend, {description: 'The new friend'}),
    ...describeErrors(
      'INVALID_REQUEST',
      'UNKNOWN_INVITE_CODE',
      'OWN_INVITE_CODE',
      'UNAUTHORIZED',
      'FRIEND_LIMIT_REACHED',
      'OTHER_FRIEND_LIMIT_REACHED',
      'RATE_LIMITED',
    ),
  },
};

const REMOVE_FRIEND = {
  operationId: 'removeFriend',
  summary: 'Delete a friendship for both sides',
  description: "`id` is the friend's userId. Succeeds also when that user is not a friend.",
  params: IdParameters,
  response: {204: NoContent, ...describeErrors('INVALID_REQUEST', 'UNAUTHORIZED', 'RATE_LIMITED')},
};

export function registerFriendRoutes(
  app: TypedApp,
  {profiles, friendships, friendList}: Repositories,
): void {
  const limitUnknownCodes = createRateLimiter(app, {
    max: MAX_UNKNOWN_INVITE_CODES_PER_HOUR,
    timeWindow: HOUR_MS,
    keyGenerator: request => request.profileId,
  });

  app.get<{Reply: string}>('/friends', {schema: LIST_FRIENDS}, ({profileId}, reply) => {
    reply.type('application/json; charset=utf-8');
    return friendList.getFriendListJson(profileId, Date.now());
  });

  app.post('/friends', {schema: ADD_FRIEND}, async ({profileId, body}, reply) => {
    // Only unknown codes count, but a caller at the limit must not learn that a guess is right.
    await limitUnknownCodes(reply, {increment: false});
    const inviteCode = normalizeInviteCode(body.inviteCode);
    if (inviteCode === profiles.getProfile(profileId).inviteCode) {
      throw new ApiError('OWN_INVITE_CODE');
    }
    const friendId = profiles.findIdByInviteCode(inviteCode);
    if (friendId === undefined) {
      await limitUnknownCodes(reply);
      throw new ApiError('UNKNOWN_INVITE_CODE');
    }
    const {isNew} = friendships.addFriendship(profileId, friendId, Date.now());
    reply.code(isNew ? 201 : 200);
    return friendList.getFriend(profileId, friendId, Date.now());
  });

  app.delete('/friends/:id', {schema: REMOVE_FRIEND}, ({profileId, params}, reply) => {
    const friendId = friendships.findFriendId(profileId, params.id);
    if (friendId !== undefined) {
      friendships.removeFriendship(profileId, friendId);
    }
    reply.code(204).send(null);
  });
}
