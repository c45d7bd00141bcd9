import type {CalculationSettings, HighLatitudeRule} from './calculationSettings';
import type {EpochMinutes} from './epochMinutes';
import {getMethodParameters} from './methods';
import type {SolarEvents} from './solarEvents';

export const HIGH_LATITUDE_THRESHOLD_DEG = 48;

/** The shortest span from sunrise or sunset to noon or midnight that fits its times once rounded. */
const MIN_QUARTER_DAY_MIN = 4;

/** The TwilightAngle rule allots 1/60 of the night to each degree of depression. */
const WHOLE_NIGHT_ANGLE_DEG = 60;

export function isHighLatitude(latitude: number): boolean {
  return Math.abs(latitude) > HIGH_LATITUDE_THRESHOLD_DEG;
}

export function hasUsableSunriseAndSunset(events: SolarEvents): boolean {
  const {dayStart, sunrise, dhuhr, sunset, dayEnd} = events;
  const shortestSpanMin = Math.min(
    sunrise - dayStart,
    dhuhr - sunrise,
    sunset - dhuhr,
    dayEnd - sunset,
  );
  return shortestSpanMin >= MIN_QUARTER_DAY_MIN;
}

function getNightPortion(rule: HighLatitudeRule, angleDeg: number): number {
  switch (rule) {
    case 'TwilightAngle':
      return angleDeg / WHOLE_NIGHT_ANGLE_DEG;
    case 'SeventhOfNight':
      return 1 / 7;
    case 'MiddleOfNight':
      return 1 / 2;
  }
}

/** Returns `time` if it is in [`start`, `end`), and otherwise the midpoint of that range. */
function getTimeOrMidpoint(
  time: EpochMinutes,
  start: EpochMinutes,
  end: EpochMinutes,
): EpochMinutes {
  return time >= start && time < end ? time : (start + end) / 2;
}

/**
 * Limits Fajr and Isha by the high-latitude rule and replaces events that do not occur.
 * `events` must have a usable sunrise and sunset.
 */
export function applyHighLatitudeRule(
  events: SolarEvents,
  latitude: number,
  {method, highLatRule}: CalculationSettings,
): SolarEvents {
  const {dayStart, sunrise, dhuhr, sunset, dayEnd} = events;
  const {fajrAngleDeg, isha: ishaDefinition, hasSeasonalTwilight} = getMethodParameters(method);
  const isAlwaysLimited = isHighLatitude(latitude) && !hasSeasonalTwilight;

  function limitTwilightMin(twilightMin: number, halfNightMin: number, angleDeg: number): number {
    const limitMin = 2 * halfNightMin * getNightPortion(highLatRule, angleDeg);
    const isAngleReached = twilightMin > 0 && twilightMin <= halfNightMin;
    if (!isAngleReached) {
      return limitMin;
    }
    return isAlwaysLimited ? Math.min(twilightMin, limitMin) : twilightMin;
  }

  const fajr = sunrise - limitTwilightMin(sunrise - events.fajr, sunrise - dayStart, fajrAngleDeg);
  const asr = getTimeOrMidpoint(events.asr, dhuhr, sunset);
  if (ishaDefinition.kind === 'interval') {
    return {...events, fajr, asr};
  }
  const isha =
    sunset + limitTwilightMin(events.isha - sunset, dayEnd - sunset, ishaDefinition.angleDeg);
  return {...events, fajr, asr, maghrib: getTimeOrMidpoint(events.maghrib, sunset, isha), isha};
}
