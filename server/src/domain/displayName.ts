import {ApiError} from './errors.js';
import {MAX_NAME_LENGTH, MIN_NAME_LENGTH} from './limits.js';

// Controls, lone surrogates, line breaks, and bidirectional embeddings, overrides and isolates.
// Joiners (U+200C, U+200D) stay valid: Persian, Indic scripts and emoji need them.
const FORBIDDEN_CHARACTER = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\u202A-\u202E\u2066-\u2069]/u;
const INVISIBLE_CHARACTER = /[\s\p{Default_Ignorable_Code_Point}]/u;

/** Returns `input` trimmed and in NFC, or throws an ApiError. */
export function parseDisplayName(input: string): string {
  const displayName = input.trim().normalize('NFC');
  if (FORBIDDEN_CHARACTER.test(displayName)) {
    throw new ApiError('INVALID_NAME_CHARACTERS');
  }
  const characters = [...displayName];
  const visibleCharacters = characters.filter(character => !INVISIBLE_CHARACTER.test(character));
  if (visibleCharacters.length < MIN_NAME_LENGTH || characters.length > MAX_NAME_LENGTH) {
    throw new ApiError('INVALID_NAME_LENGTH');
  }
  return displayName;
}
