import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {ZonedCoordinates} from '../../src/domain/geography';

/** Installed by Debian's libtimezonemap-data. */
const DATA_DIRECTORY = '/usr/share/libtimezonemap/ui';

const CITY_COLUMNS = {
  name: 1,
  asciiName: 2,
  alternateNames: 3,
  latitude: 4,
  longitude: 5,
  featureCode: 7,
  countryCode: 8,
  regionCode: 10,
  population: 14,
  timeZone: 17,
};

export interface GeoNamesCity extends ZonedCoordinates {
  name: string;
  asciiName: string;
  /** Names in any language, without language tags. */
  alternateNames: string[];
  featureCode: string;
  countryCode: string;
  regionCode: string;
  /** Empty when unknown. */
  regionName: string;
  population: number;
}

function readRows(fileName: string): string[][] {
  const lines = readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8').trimEnd().split('\n');
  return lines.map(line => line.split('\t'));
}

/** Returns the cities in descending order of population. */
export function readGeoNames(): GeoNamesCity[] {
  const regionNames = new Map(readRows('admin1Codes.txt').map(([code, name]) => [code, name]));
  const cities = readRows('cities15000.txt').map(row => {
    const getField = (column: keyof typeof CITY_COLUMNS): string => row[CITY_COLUMNS[column]] ?? '';
    return {
      name: getField('name'),
      asciiName: getField('asciiName'),
      alternateNames: getField('alternateNames').split(','),
      latitude: Number(getField('latitude')),
      longitude: Number(getField('longitude')),
      featureCode: getField('featureCode'),
      countryCode: getField('countryCode'),
      regionCode: getField('regionCode'),
      regionName: regionNames.get(`${getField('countryCode')}.${getField('regionCode')}`) ?? '',
      population: Number(getField('population')),
      timeZone: getField('timeZone'),
    };
  });
  return cities.sort((first, second) => second.population - first.population);
}
