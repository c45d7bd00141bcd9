import {getAuthoredText} from '../../content/authoredText';
import {formatCitation} from '../../content/citation';
import type {ContentEntry, LessonBlock, TransliteratedQuotation} from '../../content/types';
import type {Language} from '../language';

const PARAGRAPH_SEPARATOR = '\n\n';

function formatQuotation(quotation: TransliteratedQuotation, language: Language): string {
  const {arabic, transliteration, text, source} = quotation;
  const renderings = language === 'ar' ? [] : [transliteration, text];
  return [arabic, ...renderings, formatCitation(source, language)]
    .filter(Boolean)
    .join(PARAGRAPH_SEPARATOR);
}

function formatBlock(block: LessonBlock, language: Language): string {
  switch (block.type) {
    case 'quotation':
      return formatQuotation(block, language);
    case 'steps':
      return block.items.map((item, index) => `${index + 1}. ${item[language]}`).join('\n');
    default:
      return block[language];
  }
}

/** Returns the whole of `entry` as plain text. Scripture always carries its citation. */
export function formatPlainText(entry: ContentEntry, language: Language): string {
  switch (entry.kind) {
    case 'verse':
    case 'hadith':
      return formatQuotation(entry, language);
    case 'dua':
      return [entry.title[language], formatQuotation(entry, language)].join(PARAGRAPH_SEPARATOR);
    case 'reminder':
    case 'challenge':
      return getAuthoredText(entry, language);
    case 'lesson':
      return [
        getAuthoredText(entry, language),
        ...entry.blocks.map(block => formatBlock(block, language)),
      ].join(PARAGRAPH_SEPARATOR);
  }
}
