import moment from 'moment-timezone';
import type {GeoNamesCity} from './readGeoNames';

export type FindTimeZones = (latitude: number, longitude: number) => string[];

/** Where boundaries overlap, the time in official use: Xinjiang and Abkhazia. */
const PREFERRED_OVERLAPPING_ZONES = ['Asia/Shanghai', 'Europe/Moscow'];

/**
 * Chooses among the `boundaryZones` that contain the city's point. A zone of another country means
 * that the point of a border town lies just across the border, so the GeoNames zone is kept.
 */
export function selectTimeZone(
  {countryCode, timeZone}: Pick<GeoNamesCity, 'countryCode' | 'timeZone'>,
  boundaryZones: string[],
): string {
  // zonesForCountry returns null for Kosovo, which has no ISO code.
  const countryZones = moment.tz.zonesForCountry(countryCode) ?? [];
  const rankedZones = [...PREFERRED_OVERLAPPING_ZONES, timeZone, ...countryZones];
  return rankedZones.find(zone => boundaryZones.includes(zone)) ?? timeZone;
}
