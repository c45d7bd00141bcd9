import type {Coordinates} from '../geography';
import {findCandidates, type Candidate} from './findCandidates';
import {loadCityTable} from './loadTables';
import {readCity, readTimeZone} from './readCity';
import type {City} from './types';

const MAX_DISTANCE_KM = 50;
/** How far a city's listed point may lie from its real centre. */
const CENTER_TOLERANCE_KM = 2;
/** How much further than the nearest edge a city in the preferred zone may lie. */
const BORDER_TOLERANCE_KM = 10;

/** The tolerance lets a metropolis outrank an inner borough even at the borough's centre. */
function getRelativeDistance({distanceKm, radiusKm}: Candidate): number {
  return (distanceKm + CENTER_TOLERANCE_KM) / radiusKm;
}

/** Returns 0 inside the city. */
function getEdgeDistanceKm({distanceKm, radiusKm}: Candidate): number {
  return Math.max(0, distanceKm - radiusKm);
}

function selectBestCandidate(candidates: Candidate[]): Candidate | undefined {
  const [containingCity] = candidates
    .filter(candidate => getEdgeDistanceKm(candidate) <= CENTER_TOLERANCE_KM)
    .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second));
  return (
    containingCity ??
    candidates.sort((first, second) => getEdgeDistanceKm(first) - getEdgeDistanceKm(second))[0]
  );
}

/**
 * Returns the city that contains `coordinates`, else the one with the nearest edge, or null if no
 * centre is within 50 km. The table has no borders, so `preferredTimeZone` decides near one.
 */
export function findNearestCity(coordinates: Coordinates, preferredTimeZone?: string): City | null {
  const table = loadCityTable();
  const candidates = findCandidates(table, coordinates, MAX_DISTANCE_KM);
  const maxEdgeDistanceKm = Math.min(...candidates.map(getEdgeDistanceKm)) + BORDER_TOLERANCE_KM;
  const preferredCandidates = candidates.filter(
    candidate =>
      getEdgeDistanceKm(candidate) <= maxEdgeDistanceKm &&
      readTimeZone(table, candidate.id) === preferredTimeZone,
  );
  const bestCandidate = selectBestCandidate(preferredCandidates) ?? selectBestCandidate(candidates);
  return bestCandidate ? readCity(table, bestCandidate.id) : null;
}
