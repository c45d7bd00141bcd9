import {toSearchWords} from '../../src/domain/cities/searchWords';

/** Returns the distinct search words of `names`, with and without the Arabic article. */
export function buildKeywords(names: string[]): string {
  const words = names.flatMap(toSearchWords).flatMap(word => [word, word.replace(/^ال/, '')]);
  return [...new Set(words)].join(' ');
}
