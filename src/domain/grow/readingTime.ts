import type {Lesson} from '../../content/types';
import type {Language} from '../language';
import {formatPlainText} from './plainText';

const WORDS_PER_MINUTE: Record<Language, number> = {en: 180, ar: 130};

export function estimateReadingMinutes(lesson: Lesson, language: Language): number {
  const wordCount = formatPlainText(lesson, language).split(/\s+/).length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE[language]);
}
