import {findTimeZoneOption} from '../cities';
import type {SavedLocation} from '../savedLocation';

/** Returns the location's country or, far from every city, the country of its time zone. */
export function getCountryCode({countryCode, timeZone}: SavedLocation): string | null {
  return countryCode ?? findTimeZoneOption(timeZone)?.countryCode ?? null;
}
