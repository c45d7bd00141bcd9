import type {FastifyInstance} from 'fastify';
import {ApiError} from '../domain/errors.js';
import {MAX_REQUESTS_PER_MINUTE} from '../domain/limits.js';
import {MINUTE_MS} from '../domain/time.js';
import type {Repositories} from '../repositories/index.js';
import {createRateLimiter} from './rateLimiter.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's row id in `profiles`. Set only on routes that require authentication. */
    profileId: number;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Requires a valid bearer token on every route in the scope of `app`. */
export function requireAuthentication(app: FastifyInstance, {profiles}: Repositories): void {
  const limit = {max: MAX_REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS};
  const limitByAddress = createRateLimiter(app, limit);
  // Many phones share one carrier address, so a valid token is never limited by address.
  const limitByToken = createRateLimiter(app, {
    ...limit,
    keyGenerator: request => request.profileId,
  });

  app.decorateRequest('profileId', 0);
  app.addHook('onRequest', async (request, reply) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const profileId = token ? profiles.authenticateToken(token, Date.now()) : undefined;
    if (profileId === undefined) {
      await limitByAddress(reply);
      reply.header('www-authenticate', 'Bearer');
      throw new ApiError('UNAUTHORIZED');
    }
    request.profileId = profileId;
    await limitByToken(reply);
  });
}
