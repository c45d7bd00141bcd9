const MAX_QUERY_LENGTH = 100;

/** Accents, Arabic vowel marks, decomposed hamza and madda, and tatweel. */
const DIACRITICS = /[\u0300-\u036F\u064B-\u065F\u0670\u0640]/g;
const APOSTROPHES_AND_HAMZA = /['`´‘’ʻʼʾʿء]/g;
const INVISIBLE_MARKS = /[\u061C\u200B-\u200F]/g;
const WORD_PATTERN = /[a-z0-9\u0627-\u064A]+/g;

/** Letters that Unicode decomposition does not reduce to a base letter. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ə: 'a',
  ٱ: 'ا',
  ة: 'ه',
  ہ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};

/** Normalizes a query on the phone and a name in the generator; a change needs regenerated data. */
export function toSearchWords(text: string): string[] {
  const normalizedText = text
    .replace(APOSTROPHES_AND_HAMZA, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(INVISIBLE_MARKS, '')
    .replace(/[^ -~]/g, letter => BASE_LETTERS[letter] ?? letter);
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Returns no words for an oversized `query`. */
export function toQueryWords(query: string): string[] {
  return query.length > MAX_QUERY_LENGTH ? [] : toSearchWords(query);
}

/** Tests whether each of `prefixes` starts a word of the space-separated `keywords`. */
export function hasKeywordPrefixes(keywords: string, prefixes: string[]): boolean {
  return prefixes.every(prefix => ` ${keywords}`.includes(` ${prefix}`));
}

export function hasArabicLetter(text: string): boolean {
  return /[\u0621-\u064A]/.test(text);
}
