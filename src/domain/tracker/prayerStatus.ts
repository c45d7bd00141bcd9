import type {IsoDate} from '../calendarDate';
import {PRAYERS} from '../prayer';
import {compareSlots, type PrayerSlot} from '../prayerSlot';
import {getDayLogs, LOG_STATUSES, type LogsByMonth} from './prayerLog';
import {findPause, type TrackingPause} from './trackingPause';

/** Everything from which statuses, streaks and rates are derived. */
export interface TrackerHistory {
  logsByMonth: LogsByMonth;
  pauses: TrackingPause[];
  /** The first prayer that can count as missed. */
  trackingStart: PrayerSlot;
  /** The prayer that started most recently; its date is the tracking date. */
  currentSlot: PrayerSlot;
}

export const PRAYER_STATUSES = [
  ...LOG_STATUSES,
  'excused',
  'due',
  'upcoming',
  'untracked',
] as const;
export type PrayerStatus = (typeof PRAYER_STATUSES)[number];

export function getPrayerStatus(history: TrackerHistory, slot: PrayerSlot): PrayerStatus {
  const log = getDayLogs(history.logsByMonth, slot.date)[slot.prayer];
  if (log) {
    return log.status;
  }
  if (compareSlots(slot, history.currentSlot) > 0) {
    return 'upcoming';
  }
  if (findPause(history.pauses, slot)) {
    return 'excused';
  }
  if (slot.date === history.currentSlot.date) {
    return 'due';
  }
  return compareSlots(slot, history.trackingStart) < 0 ? 'untracked' : 'missed';
}

/** Returns the statuses of `date` in the order of `PRAYERS`. */
export function listDayStatuses(history: TrackerHistory, date: IsoDate): PrayerStatus[] {
  return PRAYERS.map(prayer => getPrayerStatus(history, {date, prayer}));
}

export function isPrayed(status: PrayerStatus): boolean {
  return status === 'onTime' || status === 'late';
}

export function countPrayedSlots(history: TrackerHistory, date: IsoDate): number {
  return listDayStatuses(history, date).filter(isPrayed).length;
}
