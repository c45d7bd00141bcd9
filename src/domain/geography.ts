export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface ZonedCoordinates extends Coordinates {
  /** IANA zone name, such as "Europe/London". */
  timeZone: string;
}

/** IUGG mean Earth radius. */
const EARTH_RADIUS_KM = 6371.0088;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(toRadians(destination.latitude - origin.latitude) / 2) ** 2 +
    Math.cos(toRadians(origin.latitude)) *
      Math.cos(toRadians(destination.latitude)) *
      Math.sin(toRadians(destination.longitude - origin.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
