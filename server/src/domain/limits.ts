import {DAY_MS} from './time.js';

// Text lengths are in Unicode code points.
export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 24;
export const MAX_MESSAGE_LENGTH = 140;

export const MAX_FRIEND_COUNT = 200;
export const MAX_ACHIEVEMENTS_PER_FRIEND_PER_DAY = 10;

/** Sharing an achievement takes one request per friend, so this is a multiple of that limit. */
export const MAX_REQUESTS_PER_MINUTE = 5 * MAX_FRIEND_COUNT;
export const MAX_UNKNOWN_INVITE_CODES_PER_HOUR = 30;
export const MAX_REQUEST_BODY_BYTES = 8192;

export const STREAK_LIFETIME_MS = 2 * DAY_MS;
export const MESSAGE_LIFETIME_MS = 90 * DAY_MS;
/** Two years, including a leap day. */
export const UNUSED_PROFILE_LIFETIME_MS = 731 * DAY_MS;
