import type {AsrSchool, CalculationSettings} from './calculationSettings';
import type {EpochMinutes} from './epochMinutes';
import {getMethodParameters} from './methods';
import type {SolarEvents} from './solarEvents';
import {
  calculateAsrAltitudeDeg,
  createSolarPath,
  findAltitudeCrossing,
  type SolarPath,
} from './solarPath';

/** 34′ of refraction plus the sun's 16′ radius. */
const HORIZON_ALTITUDE_DEG = -50 / 60;
const SHADOW_FACTOR_BY_SCHOOL: Record<AsrSchool, number> = {Shafi: 1, Hanafi: 2};

/** The accuracy of `findAltitudeCrossing`. A time from adhan that is this close to it is kept. */
const TOLERANCE_MIN = 0.3;

/** Of two results that agree, the later is kept, so that Maghrib follows both. */
function refineSunset(sunset: EpochMinutes, path: SolarPath, dayEnd: EpochMinutes): EpochMinutes {
  const crossing = findAltitudeCrossing(path, HORIZON_ALTITUDE_DEG, dayEnd);
  return sunset > crossing && sunset - crossing <= TOLERANCE_MIN ? sunset : crossing;
}

/**
 * Corrects adhan's `events` for high latitudes. adhan takes the declination at 00:00 UTC and makes
 * one Newton step, which is up to half an hour off where the sun's path is nearly horizontal.
 */
export function refineSolarEvents(
  events: SolarEvents,
  latitude: number,
  {method, asrSchool}: CalculationSettings,
): SolarEvents {
  const {dayStart, dayEnd} = events;
  const {fajrAngleDeg, maghribAngleDeg, isha, hasSeasonalTwilight} = getMethodParameters(method);
  const path = createSolarPath(events.dhuhr, latitude);

  function refineTime(
    time: EpochMinutes,
    altitudeDeg: number,
    midnight: EpochMinutes,
  ): EpochMinutes {
    const crossing = findAltitudeCrossing(path, altitudeDeg, midnight);
    return Math.abs(time - crossing) <= TOLERANCE_MIN ? time : crossing;
  }

  const asrAltitudeDeg = calculateAsrAltitudeDeg(path, SHADOW_FACTOR_BY_SCHOOL[asrSchool]);
  const sunset = refineSunset(events.sunset, path, dayEnd);
  const isIshaAtAngle = isha.kind === 'angle' && !hasSeasonalTwilight;
  return {
    ...events,
    fajr: hasSeasonalTwilight ? events.fajr : refineTime(events.fajr, -fajrAngleDeg, dayStart),
    sunrise: refineTime(events.sunrise, HORIZON_ALTITUDE_DEG, dayStart),
    asr: refineTime(events.asr, asrAltitudeDeg, dayEnd),
    sunset,
    maghrib: maghribAngleDeg ? refineTime(events.maghrib, -maghribAngleDeg, dayEnd) : sunset,
    isha: isIshaAtAngle ? refineTime(events.isha, -isha.angleDeg, dayEnd) : events.isha,
  };
}
