import {calculateDistanceKm, toRadians, type Coordinates} from '../geography';
import {readCoordinates, readLongitude, readRadiusKm} from './readCity';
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
  const maxLatitude = Math.min(90, Math.abs(coordinates.latitude) + marginDeg);
  const longitudeMarginDeg = marginDeg / Math.cos(toRadians(maxLatitude));
  const candidates: Candidate[] = [];
  for (let offset = 0; offset < idColumn.length; offset += INTEGER_WIDTH) {
    const id = decodeInteger(idColumn, offset);
    const gapDeg = Math.abs(readLongitude(table, id) - coordinates.longitude);
    if (Math.min(gapDeg, 360 - gapDeg) > longitudeMarginDeg) {
      continue;
    }
    const distanceKm = calculateDistanceKm(coordinates, readCoordinates(table, id));
    if (distanceKm <= maxDistanceKm) {
      candidates.push({id, distanceKm, radiusKm: readRadiusKm(table, id)});
    }
  }
  return candidates;
}
