import {roundToMinute, type DayTimes, type EpochMinutes} from './epochMinutes';
import type {SolarEvents} from './solarEvents';

/** Consecutive solar transits are 24 hours apart to within this many minutes. */
const MAX_TRANSIT_DRIFT_MIN = 0.5;

function clampTime(time: EpochMinutes, earliest: EpochMinutes, latest: EpochMinutes): EpochMinutes {
  return Math.min(Math.max(time, earliest), latest);
}

/**
 * Clamps whole-minute `times` so that they are at least a minute apart, with Asr before sunset and
 * Maghrib after it. All stay within the solar day of `events`, which puts Isha before the next
 * date's Fajr without calculating that date.
 */
export function enforceOrder(times: DayTimes, events: SolarEvents): DayTimes {
  const firstMinute = Math.ceil(events.dayStart);
  const lastMinute = Math.ceil(events.dayEnd - MAX_TRANSIT_DRIFT_MIN) - 1;
  const sunset = roundToMinute(events.sunset, 'up');

  const sunrise = Math.max(times.sunrise, firstMinute + 1);
  const fajr = clampTime(times.fajr, firstMinute, sunrise - 1);
  const dhuhr = clampTime(times.dhuhr, sunrise + 1, sunset - 2);
  const asr = clampTime(times.asr, dhuhr + 1, sunset - 1);
  const maghrib = clampTime(times.maghrib, sunset, lastMinute - 1);
  const isha = clampTime(times.isha, maghrib + 1, lastMinute);
  return {fajr, sunrise, dhuhr, asr, maghrib, isha};
}
