import type {Language} from '../domain/language';
import {loadVerses} from './loaders';
import type {LocalizedText} from './types';

const QURAN_COLLECTION = 'Quran';

const ARABIC_COLLECTION_NAMES: Record<string, string> = {
  'Sahih al-Bukhari': 'صحيح البخاري',
  'Sahih Muslim': 'صحيح مسلم',
  'Riyad as-Salihin': 'رياض الصالحين',
  'Hisn al-Muslim': 'حصن المسلم',
};

/** Surahs that duas and lessons quote but no daily verse does. */
const EXTRA_SURAH_NAMES: Record<string, LocalizedText> = {
  113: {en: 'Al-Falaq', ar: 'الفلق'},
  114: {en: 'An-Nas', ar: 'الناس'},
};

export function isQuranSource(source: string): boolean {
  return source.startsWith(QURAN_COLLECTION);
}

function formatQuranCitation(reference: string, language: Language): string {
  const [surahNumber = '', verseRange] = reference.split(':');
  const sourcePrefix = `${QURAN_COLLECTION} ${surahNumber}:`;
  const surahName =
    EXTRA_SURAH_NAMES[surahNumber] ??
    loadVerses().find(verse => verse.source.startsWith(sourcePrefix))?.surahName;
  if (!surahName) {
    throw new Error(`No surah name is bundled for reference "${reference}"`);
  }
  return language === 'ar' ? `سورة ${surahName.ar}: ${verseRange}` : `${surahName.en} ${reference}`;
}

/** Formats a `source` for display: "Quran 2:152" becomes "Al-Baqarah 2:152". */
export function formatCitation(source: string, language: Language): string {
  const separatorIndex = source.lastIndexOf(' ');
  const collection = source.slice(0, separatorIndex);
  const reference = source.slice(separatorIndex + 1);
  if (isQuranSource(source)) {
    return formatQuranCitation(reference, language);
  }
  return language === 'ar'
    ? `${ARABIC_COLLECTION_NAMES[collection] ?? collection} ${reference}`
    : source;
}
