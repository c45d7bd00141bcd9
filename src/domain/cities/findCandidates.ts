import {calculateDistanceKm, type Coordinates} from '../geography';
import {readCoordinates, readRadiusKm} from './readCity';
import {decodeInteger, INTEGER_WIDTH} from './tableEncoding';
import type {CityTable} from './types';

const KM_PER_LATITUDE_DEGREE = 111;

export interface Candidate {
  id: number;
  distanceKm: number;
  /** Radius of the built-up area, estimated from the population. */
  radiusKm: number;
}

/** Returns the cities whose centre is within `maxDistanceKm` of `coordinates`, unordered. */
export function findCandidates(
  table: CityTable,
  coordinates: Coordinates,
  maxDistanceKm: number,
): Candidate[] {
  const marginDeg = maxDistanceKm / KM_PER_LATITUDE_DEGREE;
  const firstBand = Math.max(0, Math.floor(coordinates.latitude + 90 - marginDeg));
  const lastBand = Math.floor(coordinates.latitude + 90 + marginDeg);
  const idColumn = table.latitudeBands.slice(firstBand, lastBand + 1).join('');
  const candidates: Candidate[] = [];
  for (let offset = 0; offset < idColumn.length; offset += INTEGER_WIDTH) {
    const id = decodeInteger(idColumn, offset);
    const distanceKm = calculateDistanceKm(coordinates, readCoordinates(table, id));
    if (distanceKm <= maxDistanceKm) {
      candidates.push({id, distanceKm, radiusKm: readRadiusKm(table, id)});
    }
  }
  return candidates;
}
