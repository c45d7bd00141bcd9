import {loadTimeZones} from './loadTables';
import type {TimeZoneOption} from './types';

/** Returns null for an alias, such as "Asia/Calcutta", and for a zone with no country, such as "UTC". */
export function findTimeZoneOption(timeZone: string): TimeZoneOption | null {
  return loadTimeZones().find(({option}) => option.timeZone === timeZone)?.option ?? null;
}
