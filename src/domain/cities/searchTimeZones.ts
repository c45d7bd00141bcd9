import {loadCountries, loadTimeZones} from './loadTables';
import {searchCities} from './searchCities';
import {hasKeywordPrefixes, toQueryWords} from './searchWords';
import type {TimeZoneOption} from './types';

function findOptionsByPrefixes(prefixes: string[]): TimeZoneOption[] {
  const countries = loadCountries();
  return loadTimeZones()
    .filter(({option, keywords}) =>
      hasKeywordPrefixes(`${keywords} ${countries[option.countryCode]?.keywords ?? ''} `, prefixes),
    )
    .map(({option}) => option);
}

/**
 * Returns the zones that match a zone, country or city name, best match first. A blank `query`
 * returns every zone, most populous first.
 */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const options = loadTimeZones().map(({option}) => option);
  if (query.trim() === '') {
    return options;
  }
  const words = toQueryWords(query);
  if (words.length === 0) {
    return [];
  }
  const wholeWordMatches = findOptionsByPrefixes(words.map(word => `${word} `));
  const cityMatches = searchCities(query).flatMap(
    city => options.find(option => option.timeZone === city.timeZone) ?? [],
  );
  return [...new Set([...wholeWordMatches, ...findOptionsByPrefixes(words), ...cityMatches])];
}
