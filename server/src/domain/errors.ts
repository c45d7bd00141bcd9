import {
  MAX_ACHIEVEMENTS_PER_FRIEND_PER_DAY,
  MAX_FRIEND_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REQUEST_BODY_BYTES,
  MIN_NAME_LENGTH,
} from './limits.js';

/** The HTTP status and default message of each error code. */
export const ERROR_DEFINITIONS = {
  INVALID_REQUEST: [400, 'The request does not match the schema'],
  INVALID_NAME_LENGTH: [
    400,
    `displayName must have ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters after trimming`,
  ],
  INVALID_NAME_CHARACTERS: [400, 'displayName has a control or bidirectional override character'],
  UNKNOWN_INVITE_CODE: [400, 'No profile has this inviteCode'],
  OWN_INVITE_CODE: [400, 'inviteCode belongs to the caller'],
  MESSAGE_TOO_LONG: [400, `body must have at most ${MAX_MESSAGE_LENGTH} characters`],
  EMPTY_ACHIEVEMENT: [400, 'body or achievement is required when kind is achievement'],
  PRAYER_REQUIRED: [400, 'prayer is required when kind is nudge'],
  DATE_OUT_OF_RANGE: [400, 'date must be within one day of the UTC date'],
  UNAUTHORIZED: [401, 'The bearer token is missing or belongs to no profile'],
  NOT_FRIENDS: [403, 'toId is not a friend of the caller'],
  MESSAGE_NOT_FOUND: [404, 'The caller has received no message with this id'],
  ROUTE_NOT_FOUND: [404, 'No route matches this method and path'],
  ALREADY_NUDGED: [409, 'The caller has already nudged toId for this prayer and date'],
  PAYLOAD_TOO_LARGE: [413, `The request body exceeds ${MAX_REQUEST_BODY_BYTES} bytes`],
  UNSUPPORTED_MEDIA_TYPE: [415, 'Content-Type must be application/json'],
  FRIEND_LIMIT_REACHED: [422, `The caller already has ${MAX_FRIEND_COUNT} friends`],
  OTHER_FRIEND_LIMIT_REACHED: [
    422,
    `The owner of inviteCode already has ${MAX_FRIEND_COUNT} friends`,
  ],
  ACHIEVEMENT_LIMIT_REACHED: [
    429,
    `The caller has sent toId ${MAX_ACHIEVEMENTS_PER_FRIEND_PER_DAY} achievements in the last 24 hours`,
  ],
  RATE_LIMITED: [429, 'Too many requests; Retry-After gives the delay in seconds'],
  INTERNAL_ERROR: [500, 'Internal server error'],
} satisfies Record<string, [statusCode: number, message: string]>;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message?: string) {
    const [statusCode, defaultMessage] = ERROR_DEFINITIONS[code];
    super(message ?? defaultMessage);
    this.code = code;
    this.statusCode = statusCode;
  }
}
