import {isRamadan} from '../hijri';
import type {Prayer} from '../prayer';
import type {PrayerSlot} from '../prayerSlot';
import {findPause, type TrackingPause} from '../tracker/trackingPause';
import type {AlertMode, PrayerAlertSetting} from './alertSettings';

/**
 * People begin and break a fast at the adhan. Returns true if `setting` would play one at any time
 * other than Fajr's start, or before Maghrib.
 */
export function isAdhanMisleadingInFast(
  prayer: Prayer,
  {mode, offsetMin}: PrayerAlertSetting,
): boolean {
  const isShiftedFajr = prayer === 'fajr' && offsetMin !== 0;
  const isEarlyMaghrib = prayer === 'maghrib' && offsetMin < 0;
  return mode === 'adhan' && (isShiftedFajr || isEarlyMaghrib);
}

/** Returns `setting.mode`, except that in Ramadan a misleading adhan becomes a beep. */
export function getEffectiveMode(
  {date, prayer}: PrayerSlot,
  setting: PrayerAlertSetting,
  hijriOffset: number,
): AlertMode {
  return isAdhanMisleadingInFast(prayer, setting) && isRamadan(date, hijriOffset)
    ? 'beep'
    : setting.mode;
}

export function isMutedByPause(pauses: TrackingPause[], slot: PrayerSlot): boolean {
  return findPause(pauses, slot)?.mutesAlerts ?? false;
}
