import type {IsoDate} from '../calendarDate';
import type {ZonedCoordinates} from '../geography';
import {mapPrayers, type TimeName} from '../prayer';
import {applyMethod} from './applyMethod';
import type {CalculationSettings} from './calculationSettings';
import {enforceOrder} from './enforceOrder';
import {fromEpochMinutes} from './epochMinutes';
import {
  applyHighLatitudeRule,
  hasUsableSunriseAndSunset,
  HIGH_LATITUDE_THRESHOLD_DEG,
  isHighLatitude,
} from './highLatitude';
import {refineSolarEvents} from './refineSolarEvents';
import {calculateSolarEvents} from './solarEvents';

export interface PrayerTimes extends Record<TimeName, Date> {
  /** The earlier of the calculated and the adjusted Fajr. */
  suhoorEnd: Date;
  /** The date has no usable sunrise or sunset, so its times are those of latitude 48°. */
  isEstimated: boolean;
}

/**
 * Returns the times of `date`, a civil date in `location.timeZone`, as whole-minute instants.
 * For any input, fajr < sunrise < dhuhr < asr < maghrib < isha < the next date's fajr.
 */
export function calculatePrayerTimes(
  date: IsoDate,
  location: ZonedCoordinates,
  settings: CalculationSettings,
): PrayerTimes {
  let solarEvents = calculateSolarEvents(date, location, settings);
  if (isHighLatitude(location.latitude)) {
    solarEvents = refineSolarEvents(solarEvents, location.latitude, settings);
    if (!hasUsableSunriseAndSunset(solarEvents)) {
      const latitude = Math.sign(location.latitude) * HIGH_LATITUDE_THRESHOLD_DEG;
      return {...calculatePrayerTimes(date, {...location, latitude}, settings), isEstimated: true};
    }
  }

  const events = applyHighLatitudeRule(solarEvents, location.latitude, settings);
  const calculatedTimes = enforceOrder(applyMethod(events, date, settings), events);
  const shiftedStarts = mapPrayers(
    prayer => calculatedTimes[prayer] + settings.adjustmentsMin[prayer],
  );
  const adjustedTimes = enforceOrder({...calculatedTimes, ...shiftedStarts}, events);
  return {
    ...mapPrayers(prayer => fromEpochMinutes(adjustedTimes[prayer])),
    sunrise: fromEpochMinutes(adjustedTimes.sunrise),
    suhoorEnd: fromEpochMinutes(Math.min(calculatedTimes.fajr, adjustedTimes.fajr)),
    isEstimated: false,
  };
}
