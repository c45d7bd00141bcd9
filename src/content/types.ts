export type ContentKind = 'verse' | 'hadith' | 'dua' | 'reminder' | 'challenge' | 'lesson';

export interface DailyContent {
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
