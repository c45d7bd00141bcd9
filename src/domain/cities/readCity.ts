import type {Coordinates} from '../geography';
import {NAME_BLOCK_SIZE, RADIUS_STEPS_PER_KM, readColumn, STEPS_PER_DEGREE} from './tableEncoding';
import type {City, CityTable, RegionRecord} from './types';

function getElement<Element>(elements: Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(
      `index ${index} is outside a city table array of length ${elements.length}`,
    );
  }
  return element;
}

export function readLongitude(table: CityTable, id: number): number {
  return (readColumn(table.longitudeColumn, id) - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

export function readCoordinates(table: CityTable, id: number): Coordinates {
  return {
    latitude: (readColumn(table.latitudeColumn, id) - 90 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    longitude: readLongitude(table, id),
  };
}

export function readRadiusKm(table: CityTable, id: number): number {
  return table.largerCityCounts.findIndex(cityCount => cityCount <= id) / RADIUS_STEPS_PER_KM;
}

export function readRegion(table: CityTable, id: number): RegionRecord {
  return getElement(table.regions, readColumn(table.regionColumn, id));
}

export function readTimeZone(table: CityTable, id: number): string {
  const [, , , timeZoneIndex] = readRegion(table, id);
  return getElement(table.timeZones, timeZoneIndex);
}

export function readCity(table: CityTable, id: number): City {
  const nameBlock = getElement(table.nameBlocks, Math.floor(id / NAME_BLOCK_SIZE));
  const names = getElement(nameBlock.split(';'), id % NAME_BLOCK_SIZE).split('|');
  const [regionName, , countryCode] = readRegion(table, id);
  return {
    id,
    name: getElement(names, 0),
    nameAr: names[1] ?? null,
    region: regionName === '' ? null : regionName,
    countryCode,
    ...readCoordinates(table, id),
    timeZone: readTimeZone(table, id),
  };
}
