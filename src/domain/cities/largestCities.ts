import type {Coordinates} from '../geography';
import {loadCityTable} from './loadTables';
import {readCity, readCoordinates, readTimeZone} from './readCity';
import {INTEGER_WIDTH} from './tableEncoding';
import type {City} from './types';

/** Returns up to `maxCount` cities of `timeZone`, most populous first. */
export function listLargestCities(timeZone: string, maxCount: number): City[] {
  const table = loadCityTable();
  const rowCount = table.regionColumn.length / INTEGER_WIDTH;
  const cities: City[] = [];
  for (let id = 0; id < rowCount && cities.length < maxCount; id++) {
    if (readTimeZone(table, id) === timeZone) {
      cities.push(readCity(table, id));
    }
  }
  return cities;
}

/** Returns the positions of the world's `cityCount` most populous cities. */
export function listLargestCityPositions(cityCount: number): Coordinates[] {
  const table = loadCityTable();
  return Array.from({length: cityCount}, (_, id) => readCoordinates(table, id));
}
