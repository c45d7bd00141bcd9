import {randomInt} from 'node:crypto';

// Omits 0, O, 1, I and L, and the letters B, G, S, U and Z, which resemble 8, 6, 5, V and 2.
const ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
const CODE_LENGTH = 8;

// Format characters (Cf) include the direction marks that come with text copied from a chat.
const SEPARATORS = /[\s\p{Dash}\p{Cf}]/gu;
// Arabic-Indic and Persian digits. The last hexadecimal digit of each code point is its value.
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function generateInviteCode(isTaken: (inviteCode: string) => boolean): string {
  let inviteCode: string;
  do {
    inviteCode = Array.from({length: CODE_LENGTH}, pickCharacter).join('');
  } while (isTaken(inviteCode));
  return inviteCode;
}

function pickCharacter(): string {
  return ALPHABET.charAt(randomInt(ALPHABET.length));
}

export function normalizeInviteCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .toUpperCase();
}
