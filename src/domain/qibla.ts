import {normalizeBearing} from './compass/angles';
import {calculateDistanceKm, toDegrees, toRadians, type Coordinates} from './geography';

const KAABA: Coordinates = {latitude: 21.4225, longitude: 39.8262};

/** Within this radius, the error of a position fix decides the bearing. */
const AT_KAABA_RADIUS_KM = 0.2;
/** Within this radius, a move of 5 km can change the bearing by 3° or more. */
const NEAR_KAABA_RADIUS_KM = 100;

/** Returns the initial great-circle bearing to the Kaaba, clockwise from true north, in [0, 360). */
export function calculateQiblaBearing({latitude, longitude}: Coordinates): number {
  const latitudeRad = toRadians(latitude);
  const longitudeDifferenceRad = toRadians(KAABA.longitude - longitude);
  const east = Math.sin(longitudeDifferenceRad);
  const north =
    Math.cos(latitudeRad) * Math.tan(toRadians(KAABA.latitude)) -
    Math.sin(latitudeRad) * Math.cos(longitudeDifferenceRad);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

export function calculateKaabaDistanceKm(coordinates: Coordinates): number {
  return calculateDistanceKm(coordinates, KAABA);
}

export function isAtKaaba(coordinates: Coordinates): boolean {
  return calculateKaabaDistanceKm(coordinates) <= AT_KAABA_RADIUS_KM;
}

export function isNearKaaba(coordinates: Coordinates): boolean {
  return calculateKaabaDistanceKm(coordinates) <= NEAR_KAABA_RADIUS_KM;
}
