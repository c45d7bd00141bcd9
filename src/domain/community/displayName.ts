import {CommunityError} from './communityError';
import {CONTROL_CHARACTERS} from './isolateText';

// Lengths are in code points, as the server counts them.
const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 24;

const INVISIBLE_CHARACTERS = /[\s\p{Default_Ignorable_Code_Point}]/gu;

function listVisibleCharacters(text: string): string[] {
  return [...text.replace(INVISIBLE_CHARACTERS, '')];
}

/** Returns `input` as the server stores it, or throws a CommunityError. */
export function parseDisplayName(input: string): string {
  const name = input.trim().normalize('NFC');
  if (name.match(CONTROL_CHARACTERS)) {
    throw new CommunityError('INVALID_NAME_CHARACTERS');
  }
  if (listVisibleCharacters(name).length < MIN_NAME_LENGTH || [...name].length > MAX_NAME_LENGTH) {
    throw new CommunityError('INVALID_NAME_LENGTH');
  }
  return name;
}

export function getInitial(displayName: string): string {
  return listVisibleCharacters(displayName.toUpperCase())[0] ?? '';
}
