import {CalculationParameters, Coordinates, PrayerTimes as AdhanPrayerTimes} from 'adhan';
import {parseISO} from 'date-fns/parseISO';
import type {IsoDate} from '../calendarDate';
import type {ZonedCoordinates} from '../geography';
import type {TimeName} from '../prayer';
import type {CalculationSettings} from './calculationSettings';
import {getMethodParameters} from './methods';

export interface PrayerTimes extends Record<TimeName, Date> {
  /** The earlier of the calculated and the adjusted Fajr. */
  suhoorEnd: Date;
  isEstimated: boolean;
}

export function calculatePrayerTimes(
  date: IsoDate,
  location: ZonedCoordinates,
  settings: CalculationSettings,
): PrayerTimes {
  const method = getMethodParameters(settings.method);
  const parameters = new CalculationParameters(
    'Other',
    method.fajrAngleDeg,
    method.isha.kind === 'angle' ? method.isha.angleDeg : 0,
    method.isha.kind === 'interval' ? method.isha.intervalMin : 0,
  );
  parameters.madhab = settings.asrSchool === 'Hanafi' ? 'hanafi' : 'shafi';
  const coordinates = new Coordinates(location.latitude, location.longitude);
  const {fajr, sunrise, dhuhr, asr, maghrib, isha} = new AdhanPrayerTimes(
    coordinates,
    parseISO(date),
    parameters,
  );
  return {fajr, sunrise, dhuhr, asr, maghrib, isha, suhoorEnd: fajr, isEstimated: false};
}
