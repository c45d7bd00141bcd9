import {listNearbyTimeZones} from '../cities';
import {calculateDistanceKm, type Coordinates} from '../geography';
import type {SavedLocation} from '../savedLocation';
import {findUtcOffsetMin} from '../timeZone';
import {createLabeledLocation} from './createLocation';

const TRAVEL_THRESHOLD_KM = 20;

/** The device's clock at the time of a fix. */
export interface ClockReading {
  now: Date;
  timeZone: string;
  utcOffsetMin: number;
}

interface TravelUpdate {
  location: SavedLocation;
  /** False if the update only corrects the time zone. */
  hasMoved: boolean;
}

/** Returns the device's zone, unless there are cities near `fix` and none of them is in that zone. */
function resolveTimeZone(fix: Coordinates, clock: ClockReading): string {
  const nearbyZones = listNearbyTimeZones(fix);
  const [nearestZone] = nearbyZones;
  if (nearestZone === undefined || nearbyZones.includes(clock.timeZone)) {
    return clock.timeZone;
  }
  // A device can report an alias, such as Asia/Calcutta, which only its offset identifies.
  return (
    nearbyZones.find(zone => findUtcOffsetMin(zone, clock.now) === clock.utcOffsetMin) ??
    nearestZone
  );
}

export function createGpsLocation(fix: Coordinates, clock: ClockReading): SavedLocation {
  return createLabeledLocation({...fix, timeZone: resolveTimeZone(fix, clock)}, 'gps');
}

/** Returns null if `savedLocation` is within 20 km of `fix` and still has the right time zone. */
export function findTravelUpdate(
  savedLocation: SavedLocation,
  fix: Coordinates,
  clock: ClockReading,
): TravelUpdate | null {
  const hasMoved = calculateDistanceKm(savedLocation, fix) > TRAVEL_THRESHOLD_KM;
  // The common case returns before the city table is loaded.
  if (!hasMoved && savedLocation.timeZone === clock.timeZone) {
    return null;
  }
  const location = createGpsLocation(fix, clock);
  return hasMoved || location.timeZone !== savedLocation.timeZone ? {location, hasMoved} : null;
}
