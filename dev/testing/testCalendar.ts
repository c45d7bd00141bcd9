import type {ZonedCoordinates} from '../../src/domain/geography';
import {createPrayerCalendar, type PrayerCalendar} from '../../src/domain/prayerCalendar';
import {DEFAULT_CALCULATION_SETTINGS, type CalculationSettings} from '../../src/domain/prayerTimes';
import {LONDON} from '../scenarios/locations';

/** Returns the calendar of `location` on a device set to UTC. */
export function createTestCalendar(
  location: ZonedCoordinates = LONDON,
  settings: Partial<CalculationSettings> = {},
): PrayerCalendar {
  return createPrayerCalendar(
    location,
    {...DEFAULT_CALCULATION_SETTINGS, ...settings},
    {timeZone: 'UTC', getUtcOffsetMin: () => 0},
  );
}
