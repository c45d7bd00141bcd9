/** Refusals that a user can meet, each with a sentence of its own. */
const REFUSAL_CODES = [
  'UNAUTHORIZED',
  'INVALID_NAME_LENGTH',
  'INVALID_NAME_CHARACTERS',
  'UNKNOWN_INVITE_CODE',
  'OWN_INVITE_CODE',
  'FRIEND_LIMIT_REACHED',
  'OTHER_FRIEND_LIMIT_REACHED',
  'NOT_FRIENDS',
  'ALREADY_NUDGED',
  'DATE_OUT_OF_RANGE',
  'ACHIEVEMENT_LIMIT_REACHED',
  'RATE_LIMITED',
] as const;

export const SERVER_ERROR_CODES = [
  ...REFUSAL_CODES,
  'INVALID_REQUEST',
  'MESSAGE_TOO_LONG',
  'EMPTY_ACHIEVEMENT',
  'PRAYER_REQUIRED',
  'MESSAGE_NOT_FOUND',
  'ROUTE_NOT_FOUND',
  'PAYLOAD_TOO_LARGE',
  'UNSUPPORTED_MEDIA_TYPE',
  'INTERNAL_ERROR',
] as const;

const EXPECTED_CODES = [...REFUSAL_CODES, 'INVALID_INVITE_CODE', 'UNREACHABLE'] as const;

type ExpectedCode = (typeof EXPECTED_CODES)[number];
type ErrorCode = ExpectedCode | (typeof SERVER_ERROR_CODES)[number] | 'INVALID_RESPONSE';

/** A refused or failed request. It holds no token or request body, so it is safe to log. */
export class CommunityError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, detail?: string) {
    super(detail === undefined ? code : `${code}: ${detail}`);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof CommunityError && error.code === code;
}

/** Returns true for an error of normal use, and false for a defect. */
export function isExpectedError(error: unknown): error is {code: ExpectedCode} {
  return EXPECTED_CODES.some(code => hasErrorCode(error, code));
}
