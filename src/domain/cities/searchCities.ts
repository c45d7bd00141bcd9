import {loadArabicIndex, loadCityTable, loadCountries, loadLatinIndex} from './loadTables';
import {readCity, readRegion} from './readCity';
import {hasArabicLetter, hasKeywordPrefixes, toQueryWords} from './searchWords';
import {decodeInteger} from './tableEncoding';
import type {City, CityTable, NameIndex} from './types';

const MAX_RESULT_COUNT = 30;
/** These bound the work for a query that ends in a region or country. */
const MAX_CANDIDATE_COUNT = 200;
const MAX_NAME_WORD_COUNT = 5;

function findIdsByPrefix(
  tier: keyof NameIndex,
  prefix: string,
  limit = MAX_RESULT_COUNT,
): number[] {
  const index = hasArabicLetter(prefix) ? loadArabicIndex() : loadLatinIndex();
  const entries = index[tier];
  const pattern = `;${prefix}`;
  const ids = new Set<number>();
  let offset = entries.indexOf(pattern);
  while (offset !== -1 && ids.size < limit) {
    ids.add(decodeInteger(entries, entries.indexOf(':', offset) + 1));
    offset = entries.indexOf(pattern, offset + 1);
  }
  return [...ids];
}

function findIdsByKey(tier: keyof NameIndex, key: string): number[] {
  return findIdsByPrefix(tier, `${key}:`);
}

/** Tries each split of `words` into a city name followed by its region or country. */
function findQualifiedIds(table: CityTable, words: string[]): number[] {
  const countries = loadCountries();
  const ids: number[] = [];
  for (
    let splitIndex = Math.min(words.length - 1, MAX_NAME_WORD_COUNT);
    splitIndex > 0;
    splitIndex--
  ) {
    const key = words.slice(0, splitIndex).join('');
    const qualifiers = words.slice(splitIndex);
    const matchingIds = [
      ...findIdsByKey('primary', key),
      ...findIdsByPrefix('primary', key, MAX_CANDIDATE_COUNT),
      ...findIdsByKey('secondary', key),
    ].filter(id => {
      const [, regionKeywords, countryCode] = readRegion(table, id);
      return hasKeywordPrefixes(
        `${regionKeywords} ${countries[countryCode]?.keywords ?? ''}`,
        qualifiers,
      );
    });
    ids.push(...matchingIds);
  }
  return ids;
}

/** Returns up to 30 cities, best match first, and none for a blank or oversized `query`. */
export function searchCities(query: string): City[] {
  const words = toQueryWords(query);
  if (words.length === 0) {
    return [];
  }
  const table = loadCityTable();
  const key = words.join('');
  const partialMatchIds = [
    ...findIdsByPrefix('primary', key),
    ...findIdsByKey('secondary', key),
  ].sort((first, second) => first - second);
  const rankedIds = new Set([
    ...findIdsByKey('primary', key),
    ...partialMatchIds,
    ...findQualifiedIds(table, words),
    ...findIdsByPrefix('secondary', key),
  ]);
  return [...rankedIds].slice(0, MAX_RESULT_COUNT).map(id => readCity(table, id));
}
