import metadata from 'moment-timezone/data/meta/latest.json';
import type {TimeZoneRecord} from '../../src/domain/cities/types';
import type {Language} from '../../src/domain/language';
import {buildKeywords} from './buildKeywords';
import type {CorrectedCity} from './correctCities';

type CldrZoneNode = {exemplarCity?: string} & {[segment: string]: CldrZoneNode | undefined};

export interface CldrTimeZoneNames {
  main: Record<Language, {dates: {timeZoneNames: {zone: CldrZoneNode}}}>;
}

function findExemplarCity(root: CldrZoneNode, timeZone: string): string | undefined {
  // CLDR keeps a zone under its first name (Asia/Calcutta), which Intl resolves to.
  const cldrName = new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  return cldrName
    .split('/')
    .reduce<CldrZoneNode | undefined>((node, segment) => node?.[segment], root)?.exemplarCity;
}

/** Builds a record for each zone in tzdb's country tables, which list no legacy aliases. */
export function buildTimeZones(
  cities: CorrectedCity[],
  loadCldrNames: (language: Language) => CldrTimeZoneNames,
): TimeZoneRecord[] {
  const records = Object.values(metadata.zones).map(({name: timeZone, countries}) => {
    const findCityName = (language: Language): string | undefined =>
      findExemplarCity(loadCldrNames(language).main[language].dates.timeZoneNames.zone, timeZone);
    // CLDR omits an English name that equals the last segment of the zone name.
    const en = findCityName('en') ?? timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
    const city = cities.find(candidate => candidate.timeZone === timeZone && candidate.name === en);
    const ar = city?.nameAr ?? findCityName('ar');
    const countryCode = city?.countryCode ?? countries[0];
    if (ar === undefined || countryCode === undefined) {
      throw new Error(`timeZone "${timeZone}" lacks an Arabic name or a country`);
    }
    return {
      option: {timeZone, cityName: {en, ar}, countryCode},
      keywords: buildKeywords([timeZone, en, ar]),
    };
  });
  const populationByZone = new Map<string, number>();
  for (const {timeZone, population} of cities) {
    populationByZone.set(timeZone, (populationByZone.get(timeZone) ?? 0) + population);
  }
  const getPopulation = ({option}: TimeZoneRecord): number =>
    populationByZone.get(option.timeZone) ?? 0;
  return records.sort((first, second) => getPopulation(second) - getPopulation(first));
}
