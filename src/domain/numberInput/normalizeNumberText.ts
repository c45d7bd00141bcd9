const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

const DIRECTION_AND_ZERO_WIDTH_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;

/** Converts digits, signs, commas and spaces to ASCII, and removes invisible marks. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(DIRECTION_AND_ZERO_WIDTH_MARKS, '')
    .replace(/[\u0660-\u0669]/g, digit => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) - PERSIAN_ZERO))
    .replace(MINUS_SIGNS, '-')
    .replace(/،/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
}
