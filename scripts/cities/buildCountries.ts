import moment from 'moment-timezone';
import type {CountryRecord} from '../../src/domain/cities/types';
import type {Language} from '../../src/domain/language';
import {buildKeywords} from './buildKeywords';
import type {GeoNamesCity} from './readGeoNames';

/** CLDR's short name is the everyday one: "Hong Kong", not "Hong Kong SAR China". */
const SHORT_NAME_COUNTRIES = ['HK', 'MO', 'PS'];

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CD: ['DRC'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'بريطانيا'],
  NL: ['Holland'],
  SA: ['KSA'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America', 'أمريكا', 'الأمريكية'],
};

function buildCountry(countryCode: string): CountryRecord {
  const style = SHORT_NAME_COUNTRIES.includes(countryCode) ? 'short' : 'long';
  const getName = (language: Language): string =>
    new Intl.DisplayNames(language, {type: 'region', style}).of(countryCode) ?? countryCode;
  const names = {en: getName('en'), ar: getName('ar')};
  const aliases = COUNTRY_ALIASES[countryCode] ?? [];
  return {...names, keywords: buildKeywords([countryCode, names.en, names.ar, ...aliases])};
}

export function buildCountries(cities: GeoNamesCity[]): Record<string, CountryRecord> {
  const countryCodes = new Set([...moment.tz.countries(), ...cities.map(city => city.countryCode)]);
  return Object.fromEntries([...countryCodes].map(code => [code, buildCountry(code)]));
}
