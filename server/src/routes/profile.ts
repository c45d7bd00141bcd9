import {createDeletionQueue} from '../database/deletionQueue.js';
import {parseDisplayName} from '../domain/displayName.js';
import type {Repositories} from '../repositories/index.js';
import {createReference, NoContent} from '../schemas/common.js';
import {describeErrors} from '../schemas/errors.js';
import {Profile, UpdateProfileRequest} from '../schemas/profiles.js';
import type {TypedApp} from './types.js';

const CallerProfile = createReference(Profile, {description: "The caller's profile"});

const GET_PROFILE = {
  operationId: 'getProfile',
  summary: "Get the caller's profile",
  response: {200: CallerProfile, ...describeErrors('UNAUTHORIZED', 'RATE_LIMITED')},
};

const UPDATE_PROFILE = {
  operationId: 'updateProfile',
  summary: 'Change the given fields',
  description: 'Sending `streak`, even unchanged, keeps it visible to friends for two more days.',
  body: createReference(UpdateProfileRequest),
  response: {
    200: CallerProfile,
    ...describeErrors(
      'INVALID_REQUEST',
      'INVALID_NAME_LENGTH',
      'INVALID_NAME_CHARACTERS',
      'UNAUTHORIZED',
      'RATE_LIMITED',
    ),
  },
};

const REPLACE_INVITE_CODE = {
  operationId: 'replaceInviteCode',
  summary: 'Replace the invite code, keeping existing friendships',
  response: {200: CallerProfile, ...describeErrors('UNAUTHORIZED', 'RATE_LIMITED')},
};

const DELETE_PROFILE = {
  operationId: 'deleteProfile',
  summary: 'Delete the profile, its friendships, and its sent and received messages',
  response: {204: NoContent, ...describeErrors('UNAUTHORIZED', 'RATE_LIMITED')},
};

export function registerProfileRoutes(app: TypedApp, {profiles}: Repositories): void {
  app.get('/profiles/me', {schema: GET_PROFILE}, ({profileId}) => profiles.getProfile(profileId));

  app.patch('/profiles/me', {schema: UPDATE_PROFILE}, ({profileId, body}) => {
    const displayName =
      body.displayName === undefined ? undefined : parseDisplayName(body.displayName);
    profiles.updateProfile(profileId, {...body, displayName}, Date.now());
    return profiles.getProfile(profileId);
  });

  app.post('/profiles/me/invite-code', {schema: REPLACE_INVITE_CODE}, ({profileId}) => {
    profiles.replaceInviteCode(profileId);
    return profiles.getProfile(profileId);
  });

  const deletionQueue = createDeletionQueue(profiles);
  app.delete('/profiles/me', {schema: DELETE_PROFILE}, async ({profileId}, reply) => {
    await deletionQueue.push(profileId);
    return reply.code(204).send(null);
  });
}
