import {subMinutes} from 'date-fns/subMinutes';
import type {IsoDate} from './calendarDate';
import {TIME_NAMES, type TimeName} from './prayer';
import type {PrayerCalendar} from './prayerCalendar';
import {getNextSlot} from './prayerSlot';
import {getCurrentSlot, getTrackingDate} from './prayerTimeline';
import type {PrayerTimes} from './prayerTimes';

export type SkyPhase = 'dawn' | 'day' | 'sunset' | 'night';

export interface NamedTime {
  date: IsoDate;
  name: TimeName;
  instant: Date;
}

/** The span from the latest time that has passed to the next prayer. */
export interface DayPeriod {
  start: NamedTime;
  /** Always a prayer, never sunrise. */
  end: NamedTime;
  /** Elapsed fraction, in [0, 1). */
  progress: number;
  skyPhase: SkyPhase;
  isSunUp: boolean;
}

const SUNSET_PHASE_LEAD_MIN = 30;

export function getNamedTime(calendar: PrayerCalendar, date: IsoDate, name: TimeName): NamedTime {
  return {date, name, instant: calendar.getTimes(date)[name]};
}

function getSkyPhase(times: PrayerTimes, now: Date): SkyPhase {
  if (now < times.sunrise) {
    return 'dawn';
  }
  if (now < subMinutes(times.maghrib, SUNSET_PHASE_LEAD_MIN)) {
    return 'day';
  }
  return now < times.isha ? 'sunset' : 'night';
}

export function getDayPeriod(calendar: PrayerCalendar, now: Date): DayPeriod {
  const currentSlot = getCurrentSlot(calendar, now);
  const nextSlot = getNextSlot(currentSlot);
  const times = calendar.getTimes(currentSlot.date);
  const isSunUp = times.sunrise <= now && now < times.maghrib;
  const startName = currentSlot.prayer === 'fajr' && isSunUp ? 'sunrise' : currentSlot.prayer;
  const start = getNamedTime(calendar, currentSlot.date, startName);
  const end = getNamedTime(calendar, nextSlot.date, nextSlot.prayer);
  const startMs = start.instant.getTime();
  const progress = (now.getTime() - startMs) / (end.instant.getTime() - startMs);
  return {start, end, progress, skyPhase: getSkyPhase(times, now), isSunUp};
}

/**
 * Returns the six times of the civil date. Between midnight and Fajr they are preceded by the
 * previous date's Isha, and by its Maghrib while that is still the current or next prayer.
 */
export function listDisplayedTimes(calendar: PrayerCalendar, now: Date): NamedTime[] {
  const civilDate = calendar.getDate(now);
  const trackingDate = getTrackingDate(calendar, now);
  if (trackingDate >= civilDate) {
    return TIME_NAMES.map(name => getNamedTime(calendar, trackingDate, name));
  }
  const hasIshaStarted = calendar.getTimes(trackingDate).isha <= now;
  const previousDateNames: TimeName[] = hasIshaStarted ? ['isha'] : ['maghrib', 'isha'];
  return [
    ...previousDateNames.map(name => getNamedTime(calendar, trackingDate, name)),
    ...TIME_NAMES.map(name => getNamedTime(calendar, civilDate, name)),
  ];
}
