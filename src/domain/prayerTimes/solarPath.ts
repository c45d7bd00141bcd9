import {minutesInDay} from 'date-fns/constants';
import {toDegrees, toRadians} from '../geography';
import {toEpochMinutes, type EpochMinutes} from './epochMinutes';

/** The sun's path through one 24-hour solar day, with a declination that is linear in time. */
export interface SolarPath {
  transit: EpochMinutes;
  latitudeRad: number;
  transitDeclinationRad: number;
  declinationRadPerMin: number;
}

const J2000 = toEpochMinutes(new Date('2000-01-01T12:00Z'));
const HOUR_ANGLE_RAD_PER_MIN = (2 * Math.PI) / minutesInDay;

/** Narrows 12 hours to under 3 seconds. */
const BISECTION_STEP_COUNT = 14;

/** The Astronomical Almanac's low-precision formula, accurate to 0.01°. */
function calculateDeclinationRad(time: EpochMinutes): number {
  const dayCount = (time - J2000) / minutesInDay;
  const meanAnomalyRad = toRadians(357.528 + 0.9856003 * dayCount);
  const equationOfCenterDeg =
    1.915 * Math.sin(meanAnomalyRad) + 0.02 * Math.sin(2 * meanAnomalyRad);
  const eclipticLongitudeRad = toRadians(280.46 + 0.9856474 * dayCount + equationOfCenterDeg);
  const obliquityRad = toRadians(23.439 - 0.0000004 * dayCount);
  return Math.asin(Math.sin(obliquityRad) * Math.sin(eclipticLongitudeRad));
}

export function createSolarPath(transit: EpochMinutes, latitude: number): SolarPath {
  const transitDeclinationRad = calculateDeclinationRad(transit);
  const declinationRadPerMin = calculateDeclinationRad(transit + 1) - transitDeclinationRad;
  return {transit, latitudeRad: toRadians(latitude), transitDeclinationRad, declinationRadPerMin};
}

/** Returns NaN if the sun's centre is below the horizon at transit, when nothing casts a shadow. */
export function calculateAsrAltitudeDeg(path: SolarPath, shadowFactor: number): number {
  const noonShadowRatio = Math.tan(Math.abs(path.latitudeRad - path.transitDeclinationRad));
  return noonShadowRatio < 0 ? NaN : toDegrees(Math.atan(1 / (noonShadowRatio + shadowFactor)));
}

function isSunAbove(path: SolarPath, time: EpochMinutes, altitudeSine: number): boolean {
  const elapsedMin = time - path.transit;
  const declinationRad = path.transitDeclinationRad + path.declinationRadPerMin * elapsedMin;
  const hourAngleRad = HOUR_ANGLE_RAD_PER_MIN * elapsedMin;
  const sunAltitudeSine =
    Math.sin(path.latitudeRad) * Math.sin(declinationRad) +
    Math.cos(path.latitudeRad) * Math.cos(declinationRad) * Math.cos(hourAngleRad);
  return sunAltitudeSine > altitudeSine;
}

/** Returns when the sun is at `altitudeDeg` between transit and `midnight`, or NaN if it never is. */
export function findAltitudeCrossing(
  path: SolarPath,
  altitudeDeg: number,
  midnight: EpochMinutes,
): EpochMinutes {
  const altitudeSine = Math.sin(toRadians(altitudeDeg));
  let timeAbove = path.transit;
  let timeBelow = midnight;
  if (!isSunAbove(path, timeAbove, altitudeSine) || isSunAbove(path, timeBelow, altitudeSine)) {
    return NaN;
  }
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const midpoint = (timeAbove + timeBelow) / 2;
    if (isSunAbove(path, midpoint, altitudeSine)) {
      timeAbove = midpoint;
    } else {
      timeBelow = midpoint;
    }
  }
  return timeBelow;
}
