import type {ZonedCoordinates} from '../geography';
import type {Language} from '../language';

export interface City extends ZonedCoordinates {
  /** A list key. It changes when the data is regenerated, so it must not be stored. */
  id: number;
  name: string;
  /** Null when no Arabic name is known; `name` is then shown in both languages. */
  nameAr: string | null;
  /** State or province, in Latin script. */
  region: string | null;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
}

export interface TimeZoneOption {
  /** IANA zone name, such as "Asia/Riyadh". */
  timeZone: string;
  /** The city or island that the zone is named after. */
  cityName: Record<Language, string>;
  countryCode: string;
}

export interface TimeZoneRecord {
  option: TimeZoneOption;
  keywords: string;
}

export interface CountryRecord extends Record<Language, string> {
  keywords: string;
}

/** The search keys of one script. Entries are ";<search key>:<encoded city ID>", in ID order. */
export interface NameIndex {
  primary: string;
  /** Later words of names, foreign spellings and country names. */
  secondary: string;
}

/** A region that spans several time zones has one record for each. */
export type RegionRecord = [
  name: string,
  keywords: string,
  countryCode: string,
  timeZoneIndex: number,
];

/**
 * Long strings load much faster than an object per city. A city's ID is its row in each column,
 * and rows are in descending order of population.
 */
export interface CityTable {
  /** Blocks of `NAME_BLOCK_SIZE` entries, "<name>" or "<name>|<Arabic name>", joined by ";". */
  nameBlocks: string[];
  latitudeColumn: string;
  longitudeColumn: string;
  regionColumn: string;
  regions: RegionRecord[];
  timeZones: string[];
  /** For each radius step, the number of cities whose built-up area has a larger radius. */
  largerCityCounts: number[];
  /** For each degree north of the South Pole, a column of the IDs that can label a position. */
  latitudeBands: string[];
}
