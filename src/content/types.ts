import type {Language} from '../domain/language';

export const CONTENT_KINDS = ['verse', 'hadith', 'dua', 'reminder', 'challenge', 'lesson'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

interface DailyContent {
  /** Unique across all kinds. Saved items and progress store it, so it never changes. */
  id: number;
  kind: ContentKind;
  /** Scripture only; empty for an entry that quotes none. */
  arabic: string;
  /** English translation of `arabic`, or the entry's own English text. */
  text: string;
  /** Citation of `arabic`, such as "Quran 2:152" or "Sahih Muslim 223"; may be empty without it. */
  source: string;
}

/** A scripture excerpt with its English meaning. */
export type Quotation = Pick<DailyContent, 'arabic' | 'text' | 'source'>;

export type LocalizedText = Record<Language, string>;

/** An entry that quotes no scripture. `textAr` is the Arabic of `text`. */
export interface AuthoredContent extends DailyContent {
  textAr: string;
}

export interface Verse extends DailyContent {
  kind: 'verse';
  surahName: LocalizedText;
}

export interface Hadith extends DailyContent {
  kind: 'hadith';
}

export interface Dua extends DailyContent {
  kind: 'dua';
  title: LocalizedText;
  transliteration: string;
  repeatCount: number;
}

export interface Reminder extends AuthoredContent {
  kind: 'reminder';
}

export interface Challenge extends AuthoredContent {
  kind: 'challenge';
  /** True if it asks for neither prayer nor fasting. */
  suitsPause: boolean;
}

export type TransliteratedQuotation = Quotation & {transliteration?: string};

export type LessonBlock =
  | ({type: 'paragraph' | 'heading' | 'schools' | 'practice'} & LocalizedText)
  | ({type: 'quotation'} & TransliteratedQuotation)
  | {type: 'steps'; items: LocalizedText[]};

export const LESSON_UNITS = ['foundations', 'prayer', 'meaning', 'focus', 'beyond'] as const;
export type LessonUnit = (typeof LESSON_UNITS)[number];

/** `text` and `textAr` hold the title. */
export interface Lesson extends AuthoredContent {
  kind: 'lesson';
  unit: LessonUnit;
  summary: LocalizedText;
  blocks: LessonBlock[];
}

export type ContentEntry = Verse | Hadith | Dua | Reminder | Challenge | Lesson;

export const ADHKAR_SET_NAMES = ['morning', 'evening', 'afterPrayer'] as const;
export type AdhkarSetName = (typeof ADHKAR_SET_NAMES)[number];

export const FEELINGS = ['grateful', 'anxious', 'tired', 'distant', 'hopeful'] as const;
export type Feeling = (typeof FEELINGS)[number];

export interface CheckIn {
  /** The id of a verse or dua. */
  contentId: number;
  step: LocalizedText;
}
