import type {Language} from '../domain/language';
import type {AuthoredContent} from './types';

export function getAuthoredText({text, textAr}: AuthoredContent, language: Language): string {
  return language === 'ar' ? textAr : text;
}
