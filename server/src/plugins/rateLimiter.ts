import type {RateLimitOptions} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {ApiError} from '../domain/errors.js';

const TRACKED_KEY_COUNT = 100_000;

/** Counts the request unless `increment` is false. Throws RATE_LIMITED above the limit. */
type RateLimiter = (reply: FastifyReply, options?: {increment: boolean}) => Promise<void>;

/** The key is the client address (its /64 for IPv6) unless `options` has a keyGenerator. */
export function createRateLimiter(app: FastifyInstance, options: RateLimitOptions): RateLimiter {
  const limiterOptions: RateLimitOptions = {cache: TRACKED_KEY_COUNT, ...options};
  const getLimitState = app.createRateLimit(limiterOptions);
  return async (reply, callOptions) => {
    const state = await getLimitState(reply.request, callOptions);
    if (!state.isAllowed && state.isExceeded) {
      reply.header('retry-after', state.ttlInSeconds);
      throw new ApiError('RATE_LIMITED');
    }
  };
}
