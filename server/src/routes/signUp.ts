import {parseDisplayName} from '../domain/displayName.js';
import {HOUR_MS} from '../domain/time.js';
import {createRateLimiter} from '../plugins/rateLimiter.js';
import type {Repositories} from '../repositories/index.js';
import {createReference} from '../schemas/common.js';
import {describeErrors} from '../schemas/errors.js';
import {CreatedProfile, CreateProfileRequest} from '../schemas/profiles.js';
import type {TypedApp} from './types.js';

const CREATE_PROFILE = {
  operationId: 'createProfile',
  summary: 'Create an anonymous profile',
  security: [],
  body: createReference(CreateProfileRequest),
  response: {
    201: createReference(CreatedProfile, {description: 'The new identity'}),
    ...describeErrors(
      'INVALID_REQUEST',
      'INVALID_NAME_LENGTH',
      'INVALID_NAME_CHARACTERS',
      'RATE_LIMITED',
    ),
  },
};

export function registerSignUpRoute(
  app: TypedApp,
  {profiles}: Repositories,
  maxProfilesPerHour: number,
): void {
  const limitByAddress = createRateLimiter(app, {max: maxProfilesPerHour, timeWindow: HOUR_MS});

  app.post('/profiles', {schema: CREATE_PROFILE}, async ({body}, reply) => {
    const displayName = parseDisplayName(body.displayName);
    await limitByAddress(reply);
    reply.code(201);
    return profiles.createProfile({...body, displayName}, Date.now());
  });
}
