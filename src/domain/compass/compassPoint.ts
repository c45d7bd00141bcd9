import {normalizeBearing} from './angles';

const COMPASS_POINTS = [
  'N',
  'NNE',
  'NE',
  'ENE',
  'E',
  'ESE',
  'SE',
  'SSE',
  'S',
  'SSW',
  'SW',
  'WSW',
  'W',
  'WNW',
  'NW',
  'NNW',
] as const;
const SECTOR_DEG = 360 / COMPASS_POINTS.length;

/** Returns the nearest of the 16 compass points. */
export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  // The half sector before 360° rounds to one past the last index.
  return COMPASS_POINTS[Math.round(normalizeBearing(bearingDeg) / SECTOR_DEG)] ?? 'N';
}
