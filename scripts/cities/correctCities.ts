import arabicNames from './arabicNames.json';
import corrections from './corrections.json';
import type {GeoNamesCity} from './readGeoNames';
import {ARABIC_SPEAKING_COUNTRIES, selectArabicName} from './selectArabicName';
import {type FindTimeZones, selectTimeZone} from './selectTimeZone';

export interface CorrectedCity extends GeoNamesCity {
  nameAr: string | null;
  /** Names that rank as high as the display names. */
  aliases: string[];
}

interface Correction extends Partial<CorrectedCity> {
  isDuplicate?: boolean;
}

/** Both are keyed by "<country code>/<ASCII name>", and apply to the largest such city. */
const CORRECTIONS: Record<string, Correction> = corrections;
const ARABIC_NAMES: Record<string, string | null> = arabicNames;

/** GeoNames gives these countries scholarly transliterations, such as "Ḩā’il". */
const TRANSLITERATED_COUNTRIES = [
  ...ARABIC_SPEAKING_COUNTRIES,
  ...'AF BD ET IL IN IR JP KP KR NP PK'.split(' '),
];
const TRANSLITERATION_MARKS =
  /[\u0304\u0306\u0307\u0323\u0327\u0331]|(?<=^| )[‘’ʻʼ`']|[‘’ʻʼ`'](?= |$)/g;
const ADMINISTRATIVE_AFFIX =
  /^(Muhafazat|Mintaqat|Wilaya de|Gouvernorat de|Sha‘biyat|Baladiyat|State of) |-(shi|si)$/;

function simplifyName(name: string, countryCode: string): string {
  if (!TRANSLITERATED_COUNTRIES.includes(countryCode)) {
    return name;
  }
  return name
    .normalize('NFD')
    .replace(TRANSLITERATION_MARKS, '')
    .normalize('NFC')
    .replace(ADMINISTRATIVE_AFFIX, '')
    .replace(/^./, initial => initial.toUpperCase());
}

function resolveCorrectionKeys(cities: GeoNamesCity[]): Map<GeoNamesCity, string> {
  const unresolvedKeys = new Set([...Object.keys(CORRECTIONS), ...Object.keys(ARABIC_NAMES)]);
  const keyByCity = new Map<GeoNamesCity, string>();
  for (const city of cities) {
    const key = `${city.countryCode}/${city.asciiName}`;
    if (unresolvedKeys.delete(key)) {
      keyByCity.set(city, key);
    }
  }
  if (unresolvedKeys.size > 0) {
    throw new Error(`correction keys match no GeoNames city: ${[...unresolvedKeys].join(', ')}`);
  }
  return keyByCity;
}

export function correctCities(
  cities: GeoNamesCity[],
  findTimeZones: FindTimeZones,
): CorrectedCity[] {
  const keyByCity = resolveCorrectionKeys(cities);
  return cities.flatMap(city => {
    const key = keyByCity.get(city) ?? '';
    const {isDuplicate, aliases = [], ...correctedFields} = CORRECTIONS[key] ?? {};
    if (isDuplicate) {
      return [];
    }
    const latinName = /\p{Script=Cyrillic}/u.test(city.name) ? city.asciiName : city.name;
    const name = simplifyName(latinName, city.countryCode);
    const correctedNameAr = ARABIC_NAMES[key];
    return {
      ...city,
      name,
      nameAr: correctedNameAr === undefined ? selectArabicName(city) : correctedNameAr,
      aliases: [name, city.asciiName, ...aliases],
      regionName: simplifyName(city.regionName, city.countryCode),
      timeZone: selectTimeZone(city, findTimeZones(city.latitude, city.longitude)),
      ...correctedFields,
    };
  });
}
