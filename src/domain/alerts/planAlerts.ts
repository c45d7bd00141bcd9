import {millisecondsInHour, millisecondsInMinute, millisecondsInWeek} from 'date-fns/constants';
import {listDates, shiftDate, type IsoDate} from '../calendarDate';
import {isRamadan} from '../hijri';
import {PRAYERS} from '../prayer';
import type {PrayerCalendar} from '../prayerCalendar';
import type {PrayerSlot} from '../prayerSlot';
import {getSlotEnd, getSlotStart} from '../prayerTimeline';
import type {TrackingPause} from '../tracker/trackingPause';
import {getEffectiveMode, isMutedByPause} from './alertMode';
import type {AlertSettings} from './alertSettings';
import {getEffectiveOffsetMin} from './getEffectiveOffsetMin';
import {selectAdhan, type SoundName} from './sounds';

/** Android's limit of 50 triggers, less one for the test alert and one for a replacement in progress. */
const MAX_PLAN_LENGTH = 48;
/** Yesterday, whose Isha can follow midnight, through the day 8 ahead, whose Fajr can precede it. */
const PLANNED_DATE_COUNT = 10;
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;
/** Puts the renewal notice in the daytime and clear of the earliest Dhuhr alert. */
const RENEWAL_LEAD_BEFORE_DHUHR_MS = millisecondsInHour;

export interface PlanInputs {
  calendar: PrayerCalendar;
  settings: AlertSettings;
  pauses: TrackingPause[];
  availableSounds: readonly SoundName[];
}

interface AlertBase {
  /** Epoch milliseconds at which the alert is due. */
  triggerMs: number;
  /** Epoch milliseconds from which a delayed delivery would be wrong or useless. */
  expiryMs: number;
}

export interface PrayerAlert extends AlertBase {
  kind: 'prayer';
  slot: PrayerSlot;
  offsetMin: number;
  sound: SoundName | 'silent';
}

export type PlannedAlert =
  PrayerAlert | (AlertBase & {kind: 'suhoor'; date: IsoDate}) | (AlertBase & {kind: 'renewal'});

function planPrayerAlert(inputs: PlanInputs, slot: PrayerSlot): PlannedAlert | null {
  const {calendar, settings, pauses, availableSounds} = inputs;
  const setting = settings.prayers[slot.prayer];
  const mode = getEffectiveMode(slot, setting, calendar.hijriOffset);
  if (mode === 'off' || isMutedByPause(pauses, slot)) {
    return null;
  }
  const offsetMin = getEffectiveOffsetMin(calendar, slot, setting.offsetMin);
  const startMs = getSlotStart(calendar, slot).getTime();
  const endMs = getSlotEnd(calendar, slot).getTime();
  const triggerMs = startMs + offsetMin * millisecondsInMinute;
  const expiryMs = offsetMin < 0 ? startMs : Math.min(endMs, triggerMs + MAX_DELIVERY_DELAY_MS);
  const sound = mode === 'adhan' ? selectAdhan(slot.prayer, settings, availableSounds) : mode;
  return {kind: 'prayer', slot, offsetMin, sound, triggerMs, expiryMs};
}

function planSuhoorReminder(
  {calendar, settings, pauses}: PlanInputs,
  date: IsoDate,
): PlannedAlert | null {
  if (
    !settings.hasSuhoorReminder ||
    !isRamadan(date, calendar.hijriOffset) ||
    isMutedByPause(pauses, {date, prayer: 'fajr'})
  ) {
    return null;
  }
  const expiryMs = calendar.getTimes(date).suhoorEnd.getTime();
  const triggerMs = expiryMs - settings.suhoorLeadMin * millisecondsInMinute;
  return {kind: 'suhoor', date, triggerMs, expiryMs};
}

function planRenewalNotice(
  calendar: PrayerCalendar,
  dates: IsoDate[],
  endMs: number,
): PlannedAlert {
  const candidatesMs = dates
    .map(date => calendar.getTimes(date).dhuhr.getTime() - RENEWAL_LEAD_BEFORE_DHUHR_MS)
    .filter(candidateMs => candidateMs <= endMs);
  return {kind: 'renewal', triggerMs: Math.max(...candidatesMs), expiryMs: Infinity};
}

/**
 * Returns the alerts of the 7 days from `now` in chronological order, preceded by those that are
 * due but not expired. A plan with any alert ends with the notice that asks to open the app.
 */
export function planAlerts(inputs: PlanInputs, now: Date): PlannedAlert[] {
  const nowMs = now.getTime();
  const endMs = nowMs + millisecondsInWeek;
  const firstDate = shiftDate(inputs.calendar.getDate(now), -1);
  const dates = listDates(firstDate, PLANNED_DATE_COUNT);
  const pauses = inputs.pauses.filter(({end}) => !end || end.date >= firstDate);
  const currentInputs = {...inputs, pauses};
  const alerts = dates
    .flatMap(date => [
      planSuhoorReminder(currentInputs, date),
      ...PRAYERS.map(prayer => planPrayerAlert(currentInputs, {date, prayer})),
    ])
    .filter(alert => alert !== null)
    .filter(alert => alert.expiryMs > nowMs && alert.triggerMs <= endMs)
    .sort((first, second) => first.triggerMs - second.triggerMs)
    .slice(0, MAX_PLAN_LENGTH - 1);
  return alerts.length === 0 ? [] : [...alerts, planRenewalNotice(inputs.calendar, dates, endMs)];
}
