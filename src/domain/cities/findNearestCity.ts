import {calculateDistanceKm, type Coordinates} from '../geography';
import {loadCityTable} from './loadTables';
import {readCity, readCoordinates, readRadiusKm} from './readCity';
import {decodeInteger, INTEGER_WIDTH} from './tableEncoding';
import type {City, CityTable} from './types';

const MAX_DISTANCE_KM = 50;
const KM_PER_LATITUDE_DEGREE = 111;
/** How far a city's listed point may lie from its real centre. */
const CENTER_TOLERANCE_KM = 2;

interface Candidate {
  id: number;
  distanceKm: number;
  /** Radius of the built-up area, estimated from the population. */
  radiusKm: number;
}

function findCandidates(table: CityTable, coordinates: Coordinates): Candidate[] {
  const marginDeg = MAX_DISTANCE_KM / KM_PER_LATITUDE_DEGREE;
  const firstBand = Math.max(0, Math.floor(coordinates.latitude + 90 - marginDeg));
  const lastBand = Math.floor(coordinates.latitude + 90 + marginDeg);
  const idColumn = table.latitudeBands.slice(firstBand, lastBand + 1).join('');
  const candidates: Candidate[] = [];
  for (let offset = 0; offset < idColumn.length; offset += INTEGER_WIDTH) {
    const id = decodeInteger(idColumn, offset);
    const distanceKm = calculateDistanceKm(coordinates, readCoordinates(table, id));
    if (distanceKm <= MAX_DISTANCE_KM) {
      candidates.push({id, distanceKm, radiusKm: readRadiusKm(table, id)});
    }
  }
  return candidates;
}

/** The tolerance lets a metropolis outrank an inner borough even at the borough's centre. */
function getRelativeDistance({distanceKm, radiusKm}: Candidate): number {
  return (distanceKm + CENTER_TOLERANCE_KM) / radiusKm;
}

function getEdgeDistanceKm({distanceKm, radiusKm}: Candidate): number {
  return distanceKm - radiusKm;
}

/**
 * Returns the city that contains `coordinates`, else the one with the nearest edge, or null if no
 * centre is within 50 km. Near a border it can be in another country or time zone.
 */
export function findNearestCity(coordinates: Coordinates): City | null {
  const table = loadCityTable();
  const candidates = findCandidates(table, coordinates);
  const [containingCity] = candidates
    .filter(candidate => getEdgeDistanceKm(candidate) <= CENTER_TOLERANCE_KM)
    .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second));
  const bestCandidate =
    containingCity ??
    candidates.sort((first, second) => getEdgeDistanceKm(first) - getEdgeDistanceKm(second))[0];
  return bestCandidate ? readCity(table, bestCandidate.id) : null;
}
