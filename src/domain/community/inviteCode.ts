import {normalizeNumberText} from '../numberInput/normalizeNumberText';
import {CommunityError} from './communityError';

const GROUP_LENGTH = 4;
const CODE_PATTERN = /^[A-Z0-9]{8}$/;
const CODE_IN_INVITATION_PATTERN = /: ([A-Z0-9]{4}-[A-Z0-9]{4})$/;

/** Returns the code in `input`, which may be a whole pasted invitation, or throws a CommunityError. */
export function parseInviteCode(input: string): string {
  const text = normalizeNumberText(input.normalize('NFKC'));
  const codeText = CODE_IN_INVITATION_PATTERN.exec(text)?.[1] ?? text;
  const inviteCode = codeText.replace(/[ -]/g, '').toUpperCase();
  if (!CODE_PATTERN.test(inviteCode)) {
    throw new CommunityError('INVALID_INVITE_CODE');
  }
  return inviteCode;
}

export function formatInviteCode(inviteCode: string, separator: ' ' | '-'): string {
  return inviteCode.slice(0, GROUP_LENGTH) + separator + inviteCode.slice(GROUP_LENGTH);
}
