import type {Coordinates} from '../geography';
import {findCandidates} from './findCandidates';
import {loadCityTable} from './loadTables';
import {readTimeZone} from './readCity';

/** Wide enough that a village on a border reaches a city on its own side. */
const MAX_DISTANCE_KM = 150;

/** Returns the distinct zones of the cities within 150 km, nearest first. */
export function listNearbyTimeZones(coordinates: Coordinates): string[] {
  const table = loadCityTable();
  const timeZones = findCandidates(table, coordinates, MAX_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({id}) => readTimeZone(table, id));
  return [...new Set(timeZones)];
}
