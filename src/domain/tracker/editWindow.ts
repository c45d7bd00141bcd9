import {shiftDate, type IsoDate} from '../calendarDate';
import {PRAYERS} from '../prayer';
import {compareSlots, getNextSlot, type PrayerSlot} from '../prayerSlot';
import {getDayLogs} from './prayerLog';
import {getPrayerStatus, type TrackerHistory} from './prayerStatus';
import {getFirstDate} from './trackedDays';

/** Editable days before today. */
const EDIT_WINDOW_DAYS = 7;

function getFirstEditableDate(today: IsoDate): IsoDate {
  return shiftDate(today, -EDIT_WINDOW_DAYS);
}

export function isDateEditable(date: IsoDate, today: IsoDate): boolean {
  return date >= getFirstEditableDate(today);
}

/** Paging reaches all history, and the whole edit window even if it precedes the history. */
export function getFirstBrowsableDate(history: TrackerHistory): IsoDate {
  const firstDate = getFirstDate(history);
  const firstEditableDate = getFirstEditableDate(history.currentSlot.date);
  return firstDate < firstEditableDate ? firstDate : firstEditableDate;
}

/** A logged prayer stays editable if travel or a clock change puts its start in the future. */
export function isSlotEditable(history: TrackerHistory, slot: PrayerSlot): boolean {
  return (
    isDateEditable(slot.date, history.currentSlot.date) &&
    getPrayerStatus(history, slot) !== 'upcoming'
  );
}

/** Returns the editable slots of `date` that are neither logged nor excused. */
export function listUnloggedSlots(history: TrackerHistory, date: IsoDate): PrayerSlot[] {
  const logs = getDayLogs(history.logsByMonth, date);
  return PRAYERS.map(prayer => ({date, prayer})).filter(
    slot =>
      !logs[slot.prayer] &&
      isSlotEditable(history, slot) &&
      getPrayerStatus(history, slot) !== 'excused',
  );
}

/** Returns the slots at which a pause can start or end: the edit window's, up to the next prayer. */
export function listPauseBounds(currentSlot: PrayerSlot): PrayerSlot[] {
  let slot: PrayerSlot = {date: getFirstEditableDate(currentSlot.date), prayer: 'fajr'};
  const slots = [slot];
  while (compareSlots(slot, currentSlot) <= 0) {
    slot = getNextSlot(slot);
    slots.push(slot);
  }
  return slots;
}
