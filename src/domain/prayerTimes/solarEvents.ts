import {CalculationParameters, Coordinates, Madhab, PrayerTimes, Rounding} from 'adhan';
import {maxTime, minutesInDay} from 'date-fns/constants';
import {toEpochDay, type IsoDate} from '../calendarDate';
import type {ZonedCoordinates} from '../geography';
import {findUtcOffsetMin} from '../timeZone';
import type {CalculationSettings} from './calculationSettings';
import {toEpochMinutes, type DayTimes, type EpochMinutes} from './epochMinutes';
import {getMethodParameters} from './methods';

/**
 * Unrounded astronomical times, with `dhuhr` at solar transit. An event that does not occur is NaN
 * or lies outside its part of the solar day.
 */
export interface SolarEvents extends DayTimes {
  sunset: EpochMinutes;
  /** Solar midnight before the transit. */
  dayStart: EpochMinutes;
  /** Solar midnight after the transit. */
  dayEnd: EpochMinutes;
}

/** adhan treats longitude -180 as +180, which is one day earlier. */
const MIN_LONGITUDE_DEG = -179.9999;

/** Finite, because adhan discards an angle-based Maghrib when Isha is an invalid date. */
const UNLIMITED_NIGHT_PORTION = 1000;

const LATEST_INSTANT = new Date(maxTime);

/** Disables adhan's high-latitude rule, which acts at every latitude. */
class UnlimitedTwilightParameters extends CalculationParameters {
  override nightPortions(): {fajr: number; isha: number} {
    return {fajr: UNLIMITED_NIGHT_PORTION, isha: UNLIMITED_NIGHT_PORTION};
  }
}

function createAdhanParameters({method, asrSchool}: CalculationSettings): CalculationParameters {
  const {fajrAngleDeg, maghribAngleDeg, isha, hasSeasonalTwilight} = getMethodParameters(method);
  const parameters = new UnlimitedTwilightParameters(
    hasSeasonalTwilight ? 'MoonsightingCommittee' : 'Other',
    fajrAngleDeg,
    isha.kind === 'angle' ? isha.angleDeg : 0,
    isha.kind === 'interval' ? isha.intervalMin : 0,
    maghribAngleDeg,
  );
  parameters.madhab = Madhab[asrSchool];
  parameters.rounding = Rounding.None;
  return parameters;
}

/**
 * Returns the solar date at `longitude` minus the civil date in `timeZone`, in days: -1 in Samoa,
 * and 0 for an unknown zone. It uses one offset for all dates, so that a clock change can neither
 * repeat nor skip a solar day.
 */
function getSolarDayShift({longitude, timeZone}: ZonedCoordinates): number {
  const utcOffsetMin = findUtcOffsetMin(timeZone, LATEST_INSTANT);
  return utcOffsetMin === null ? 0 : Math.round(longitude / 360 - utcOffsetMin / minutesInDay);
}

export function calculateSolarEvents(
  date: IsoDate,
  location: ZonedCoordinates,
  settings: CalculationSettings,
): SolarEvents {
  const solarEpochDay = toEpochDay(date) + getSolarDayShift(location);
  const times = new PrayerTimes(
    new Coordinates(location.latitude, Math.max(location.longitude, MIN_LONGITUDE_DEG)),
    // adhan reads the date's fields in the process's zone; no clock change moves noon off its date.
    new Date(1970, 0, 1 + solarEpochDay, 12),
    createAdhanParameters(settings),
  );
  const transit = toEpochMinutes(times.dhuhr);
  return {
    dayStart: transit - minutesInDay / 2,
    fajr: toEpochMinutes(times.fajr),
    sunrise: toEpochMinutes(times.sunrise),
    dhuhr: transit,
    asr: toEpochMinutes(times.asr),
    sunset: toEpochMinutes(times.sunset),
    maghrib: toEpochMinutes(times.maghrib),
    isha: toEpochMinutes(times.isha),
    dayEnd: transit + minutesInDay / 2,
  };
}
