import type {IsoDate} from '../calendarDate';
import {isRamadan} from '../hijri';
import type {TimeName} from '../prayer';
import type {CalculationSettings} from './calculationSettings';
import {roundToMinute, type DayTimes, type EpochMinutes} from './epochMinutes';
import {getMethodParameters, type IshaInterval} from './methods';

function getIshaIntervalMin(
  isha: IshaInterval,
  date: IsoDate,
  {keepsIshaIntervalInRamadan, hijriOffset}: CalculationSettings,
): number {
  const usesRamadanInterval = !keepsIshaIntervalInRamadan && isRamadan(date, hijriOffset);
  return usesRamadanInterval ? isha.ramadanIntervalMin : isha.intervalMin;
}

/** Converts astronomical `times` to whole minutes with the method's offsets, rounding and interval. */
export function applyMethod(
  times: DayTimes,
  date: IsoDate,
  settings: CalculationSettings,
): DayTimes {
  const {isha, offsetsMin, rounding} = getMethodParameters(settings.method);

  function calculateTime(name: TimeName): EpochMinutes {
    const time = times[name] + (offsetsMin?.[name] ?? 0);
    return roundToMinute(time, name === 'maghrib' ? 'up' : (rounding?.[name] ?? 'nearest'));
  }

  const maghrib = calculateTime('maghrib');
  return {
    fajr: calculateTime('fajr'),
    sunrise: calculateTime('sunrise'),
    dhuhr: calculateTime('dhuhr'),
    asr: calculateTime('asr'),
    maghrib,
    isha:
      isha.kind === 'angle'
        ? calculateTime('isha')
        : maghrib + getIshaIntervalMin(isha, date, settings),
  };
}
