import {isFriday, listDates, shiftDate, toEpochDay} from '../calendarDate';
import {getCyclicEntry} from '../getCyclicEntry';
import {RAMADAN_MONTH} from '../hijri';
import {getIslamicDay, type IslamicDay} from '../islamicDay';
import {PRAYERS} from '../prayer';
import type {PrayerCalendar} from '../prayerCalendar';
import {compareSlots, getNextSlot, getPreviousSlot, type PrayerSlot} from '../prayerSlot';
import {getSlotEnd} from '../prayerTimeline';
import {isTrackingPaused} from '../tracker/isTrackingPaused';
import {
  countPrayedSlots,
  getPrayerStatus,
  listDayStatuses,
  type TrackerHistory,
} from '../tracker/prayerStatus';
import {findEid, type Eid} from './eid';

const ABSENCE_THRESHOLD_DAYS = 3;

export const GREETING_VARIANTS = ['first', 'second', 'third'] as const;

type ProgressKind =
  'pause' | 'allFive' | 'allFiveInRamadan' | 'firstDay' | 'afterAbsence' | 'afterMiss';
type TimeKind = 'prayerDue' | 'friday' | 'ramadanDay' | 'ramadanNight' | 'betweenPrayers';

export interface Greeting {
  kind: Eid | ProgressKind | TimeKind;
  /** Changes with each prayer, and is stable in between. */
  variant: (typeof GREETING_VARIANTS)[number];
  prayedCount: number;
  /** The prayer that is due, or else the next one. */
  suggestedSlot: PrayerSlot;
}

function isAfterAbsence(history: TrackerHistory): boolean {
  const firstDate = shiftDate(history.currentSlot.date, -ABSENCE_THRESHOLD_DAYS);
  return listDates(firstDate, ABSENCE_THRESHOLD_DAYS)
    .flatMap(date => listDayStatuses(history, date))
    .every(status => status === 'missed');
}

/** True if the current prayer is marked missed, or both it and its predecessor are unprayed. */
function isAfterMiss(history: TrackerHistory): boolean {
  const {currentSlot, trackingStart} = history;
  const currentStatus = getPrayerStatus(history, currentSlot);
  const previousStatus = getPrayerStatus(history, getPreviousSlot(currentSlot));
  const isPreviousTracked = compareSlots(currentSlot, trackingStart) > 0;
  const isPreviousUnprayed =
    previousStatus === 'missed' || (previousStatus === 'due' && isPreviousTracked);
  return currentStatus === 'missed' || (currentStatus === 'due' && isPreviousUnprayed);
}

function findProgressKind(
  history: TrackerHistory,
  prayedCount: number,
  {hijriDate, isNight}: IslamicDay,
): ProgressKind | undefined {
  if (isTrackingPaused(history)) {
    return 'pause';
  }
  if (prayedCount === PRAYERS.length) {
    return isNight && hijriDate.month === RAMADAN_MONTH ? 'allFiveInRamadan' : 'allFive';
  }
  if (prayedCount === 0 && history.currentSlot.date <= history.trackingStart.date) {
    return 'firstDay';
  }
  if (prayedCount === 0 && isAfterAbsence(history)) {
    return 'afterAbsence';
  }
  return isAfterMiss(history) ? 'afterMiss' : undefined;
}

function getTimeKind({date, hijriDate, isNight}: IslamicDay, isPrayerDue: boolean): TimeKind {
  if (isPrayerDue) {
    return 'prayerDue';
  }
  if (isFriday(date) && !isNight) {
    return 'friday';
  }
  if (hijriDate.month === RAMADAN_MONTH) {
    return isNight ? 'ramadanNight' : 'ramadanDay';
  }
  return 'betweenPrayers';
}

export function selectGreeting(
  calendar: PrayerCalendar,
  history: TrackerHistory,
  now: Date,
): Greeting {
  const {currentSlot} = history;
  const islamicDay = getIslamicDay(calendar, now);
  const prayedCount = countPrayedSlots(history, currentSlot.date);
  // Fajr stays the current prayer until Dhuhr, but its time ends at sunrise.
  const isPrayerDue =
    now < getSlotEnd(calendar, currentSlot) && getPrayerStatus(history, currentSlot) === 'due';
  const variantIndex =
    toEpochDay(currentSlot.date) * PRAYERS.length + PRAYERS.indexOf(currentSlot.prayer);
  return {
    kind:
      findEid(calendar, now) ??
      findProgressKind(history, prayedCount, islamicDay) ??
      getTimeKind(islamicDay, isPrayerDue),
    variant: getCyclicEntry(GREETING_VARIANTS, variantIndex),
    prayedCount,
    suggestedSlot: isPrayerDue ? currentSlot : getNextSlot(currentSlot),
  };
}
