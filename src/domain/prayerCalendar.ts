import {millisecondsInMinute, minutesInDay} from 'date-fns/constants';
import {fromEpochDay, type IsoDate} from './calendarDate';
import type {ZonedCoordinates} from './geography';
import {calculatePrayerTimes, type CalculationSettings, type PrayerTimes} from './prayerTimes';
import {findUtcOffsetMin} from './timeZone';

/** Prayer times and civil time at one location, under one set of calculation settings. */
export interface PrayerCalendar {
  hijriOffset: number;
  /** Memoized per date. */
  getTimes: (date: IsoDate) => PrayerTimes;
  getUtcOffsetMin: (instant: Date) => number;
  /** Returns the location's civil date at `instant`. */
  getDate: (instant: Date) => IsoDate;
}

interface DeviceZone {
  timeZone: string;
  getUtcOffsetMin: (instant: Date) => number;
}

export function createPrayerCalendar(
  location: ZonedCoordinates,
  settings: CalculationSettings,
  deviceZone: DeviceZone,
): PrayerCalendar {
  const timesByDate = new Map<IsoDate, PrayerTimes>();

  function getTimes(date: IsoDate): PrayerTimes {
    const times = timesByDate.get(date) ?? calculatePrayerTimes(date, location, settings);
    timesByDate.set(date, times);
    return times;
  }

  // The device's own zone bypasses the bundled table, so displayed times always match its clock.
  function getUtcOffsetMin(instant: Date): number {
    const isDeviceZone = location.timeZone === deviceZone.timeZone;
    const tableOffsetMin = isDeviceZone ? null : findUtcOffsetMin(location.timeZone, instant);
    return tableOffsetMin ?? deviceZone.getUtcOffsetMin(instant);
  }

  function getDate(instant: Date): IsoDate {
    const localEpochMinutes = instant.getTime() / millisecondsInMinute + getUtcOffsetMin(instant);
    return fromEpochDay(Math.floor(localEpochMinutes / minutesInDay));
  }

  return {hijriOffset: settings.hijriOffset, getTimes, getUtcOffsetMin, getDate};
}
