import type {Language} from '../language';
import {loadCountries} from './loadTables';

/** Returns the name for an ISO 3166-1 alpha-2 `countryCode`, or the code itself if unknown. */
export function getCountryName(countryCode: string, language: Language): string {
  return loadCountries()[countryCode]?.[language] ?? countryCode;
}
