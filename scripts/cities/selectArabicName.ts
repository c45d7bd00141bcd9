import type {GeoNamesCity} from './readGeoNames';

type NameSource = Pick<GeoNamesCity, 'name' | 'alternateNames' | 'countryCode'>;

export const ARABIC_SPEAKING_COUNTRIES =
  'AE BH DZ EG EH IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE'.split(' ');
/** Local names here are in Arabic script, and Arabic keeps those that use only its letters. */
const ARABIC_SCRIPT_COUNTRIES = ['AF', 'IR', 'PK'];

const VOWEL_AND_DIRECTION_MARKS = /[\u064B-\u0652\u0640\u200E\u200F]/g;
const ARABIC_ALPHABET_ONLY = /^[\u0621-\u063A\u0641-\u064A ]+$/;
const ADMINISTRATIVE_PREFIX =
  /^(محافظة|ولاية|إمارة|شعبية|استان|قضاء|بلدية|دائرة|مديرية|مركز|معتمدية|ناحية) /;
/** Persian and Urdu write other code points for these letters, and lack the article. */
const ARABIC_EVIDENCE = /[يكةأإ]|^ال/;
/** Uyghur's initial hamza, dotless vowel and doubled consonants; Urdu's final hamza; split words. */
const FOREIGN_SPELLING = /(^| )ئ|ى|([^ايول])\2|[ؤئ]( |$)|(^| ).( |$)/;

const SCORE_RULES: [pattern: RegExp, score: number][] = [
  [/^مدينة /, -8],
  [/ة/, 4],
  [/^ال/, 2],
  [/[أإ]/, 2],
  [/[يغ]/, 1],
  [/ى\S|ة\S|^ئ/, -16],
];

function scoreSpelling(spelling: string): number {
  return SCORE_RULES.reduce(
    (sum, [pattern, score]) => sum + (pattern.test(spelling) ? score : 0),
    0,
  );
}

function isArabicSpelling(spelling: string, {name, countryCode}: NameSource): boolean {
  if (ARABIC_SPEAKING_COUNTRIES.includes(countryCode)) {
    return true;
  }
  if (FOREIGN_SPELLING.test(spelling)) {
    return false;
  }
  // Persian, Urdu and Pashto write "v" as waw.
  const hasForeignV = /v/i.test(name) && !/[فب]/.test(spelling);
  return (
    ARABIC_SCRIPT_COUNTRIES.includes(countryCode) ||
    (ARABIC_EVIDENCE.test(spelling) && !hasForeignV)
  );
}

/** Returns the alternate names that use only the Arabic alphabet, whatever their language. */
export function listArabicScriptNames(alternateNames: string[]): string[] {
  return alternateNames
    .map(name =>
      name.replace(VOWEL_AND_DIRECTION_MARKS, '').replace(ADMINISTRATIVE_PREFIX, '').trim(),
    )
    .filter(name => ARABIC_ALPHABET_ONLY.test(name));
}

/** Returns the alternate name most likely to be Arabic, or null if each could be another language. */
export function selectArabicName(city: NameSource): string | null {
  const [bestSpelling] = listArabicScriptNames(city.alternateNames)
    .filter(spelling => isArabicSpelling(spelling, city))
    .sort((first, second) => scoreSpelling(second) - scoreSpelling(first));
  return bestSpelling ?? null;
}
