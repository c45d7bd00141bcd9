import {hasArabicLetter, toSearchWords} from '../../src/domain/cities/searchWords';
import {encodeInteger} from '../../src/domain/cities/tableEncoding';
import type {CountryRecord, NameIndex} from '../../src/domain/cities/types';
import type {CorrectedCity} from './correctCities';
import {ARABIC_SPEAKING_COUNTRIES, listArabicScriptNames} from './selectArabicName';

const ARTICLE_PATTERN = /^(a[dlnrstz]|ash|adh|el|the) |^ال/;
const ABBREVIATIONS = Object.entries({saint: 'st', sainte: 'ste', fort: 'ft', mount: 'mt'});
/** Shorter words are mostly particles, such as "de" and "sur". */
const MIN_LATER_WORD_LENGTH = 4;
/** Arabic names have many romanizations; for smaller towns they would exceed the size budget. */
const MIN_POPULATION_FOR_ROMANIZATIONS = 50_000;
/** Excludes airport codes and the lower-case machine transliterations in GeoNames. */
const ROMANIZATION_PATTERN = /^[A-Z][a-z][A-Za-z' -]+$/;
const CITIES_PER_COUNTRY_NAME = 3;

function toSearchKey(name: string): string {
  return toSearchWords(name).join('');
}

function listNameVariants(name: string): string[] {
  const phrase = toSearchWords(name).join(' ');
  const abbreviationVariants = ABBREVIATIONS.flatMap(forms =>
    forms.map(form => phrase.replace(new RegExp(`\\b(${forms.join('|')}) `), `${form} `)),
  );
  return [phrase, phrase.replace(ARTICLE_PATTERN, ''), ...abbreviationVariants];
}

function listPrimaryKeys({name, nameAr, aliases}: CorrectedCity): string[] {
  return [name, nameAr ?? '', ...aliases].flatMap(listNameVariants).map(toSearchKey);
}

function listNameSuffixes(name: string): string[] {
  return toSearchWords(name).flatMap((word, index, words) =>
    index > 0 && word.length >= MIN_LATER_WORD_LENGTH ? words.slice(index).join(' ') : [],
  );
}

function listSecondaryKeys(city: CorrectedCity, countryNames: string[]): string[] {
  const hasRomanizations =
    ARABIC_SPEAKING_COUNTRIES.includes(city.countryCode) &&
    city.population >= MIN_POPULATION_FOR_ROMANIZATIONS;
  const primaryKeys = listPrimaryKeys(city);
  return [
    ...[city.name, city.nameAr ?? ''].flatMap(listNameSuffixes),
    ...listArabicScriptNames(city.alternateNames),
    ...city.alternateNames.filter(name => hasRomanizations && ROMANIZATION_PATTERN.test(name)),
    ...countryNames.flatMap(listNameVariants),
  ]
    .map(toSearchKey)
    .filter(key => !primaryKeys.includes(key));
}

function buildEntries(keysById: string[][]): string[] {
  return keysById.flatMap((keys, id) =>
    [...new Set(keys)].filter(key => key !== '').map(key => `;${key}:${encodeInteger(id)}`),
  );
}

export function buildNameIndexes(
  cities: CorrectedCity[],
  countries: Record<string, CountryRecord>,
): Record<'latin' | 'arabic', NameIndex> {
  const countryNamesByCity = new Map(
    Object.entries(countries).flatMap(([countryCode, {en, ar}]) =>
      cities
        .filter(city => city.countryCode === countryCode)
        .slice(0, CITIES_PER_COUNTRY_NAME)
        .map(city => [city, [en, ar, ...listNameSuffixes(ar)]]),
    ),
  );
  const primaryEntries = buildEntries(cities.map(listPrimaryKeys));
  const secondaryEntries = buildEntries(
    cities.map(city => listSecondaryKeys(city, countryNamesByCity.get(city) ?? [])),
  );
  const buildIndex = (predicate: (entry: string) => boolean): NameIndex => ({
    primary: primaryEntries.filter(predicate).join(''),
    secondary: secondaryEntries.filter(predicate).join(''),
  });
  return {latin: buildIndex(entry => !hasArabicLetter(entry)), arabic: buildIndex(hasArabicLetter)};
}
