// Each table is required on first use, so that none is evaluated at app start.
import type {CityTable, CountryRecord, NameIndex, TimeZoneRecord} from './types';

export function loadCityTable(): CityTable {
  return require('./cities.generated.json') as CityTable;
}

/** Kept apart from the Arabic index: ASCII parses faster, and Hermes stores it in half the space. */
export function loadLatinIndex(): NameIndex {
  return require('./latinIndex.generated.json') as NameIndex;
}

export function loadArabicIndex(): NameIndex {
  return require('./arabicIndex.generated.json') as NameIndex;
}

export function loadCountries(): Record<string, CountryRecord> {
  return require('./countries.generated.json') as Record<string, CountryRecord>;
}

/** Returns the zones in descending order of population. */
export function loadTimeZones(): TimeZoneRecord[] {
  return require('./timeZones.generated.json') as TimeZoneRecord[];
}
