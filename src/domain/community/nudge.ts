import {isMutedByPause} from '../alerts/alertMode';
import {PRAYERS} from '../prayer';
import type {PrayerCalendar} from '../prayerCalendar';
import {compareSlots, getNextSlot, type PrayerSlot} from '../prayerSlot';
import {getSlotEnd} from '../prayerTimeline';
import {getDayLogs} from '../tracker/prayerLog';
import {getPrayerStatus, type TrackerHistory} from '../tracker/prayerStatus';
import type {Message} from './message';

interface RecipientState {
  calendar: PrayerCalendar;
  history: TrackerHistory;
  now: Date;
}

/** Returns the five prayers that a nudge can name. During Isha, Fajr is the coming one. */
export function listNudgeSlots(currentSlot: PrayerSlot): PrayerSlot[] {
  const nextSlot = getNextSlot(currentSlot);
  return PRAYERS.map(prayer =>
    prayer === nextSlot.prayer ? nextSlot : {date: currentSlot.date, prayer},
  );
}

/** Returns null unless `message` is a nudge. */
export function findNudgeSlot({kind, date, prayer}: Message): PrayerSlot | null {
  return kind === 'nudge' && date !== null && prayer !== null ? {date, prayer} : null;
}

/** Returns true if `message` is a nudge for the current prayer, and that prayer is still due. */
export function isCurrentNudge(message: Message, history: TrackerHistory): boolean {
  const slot = findNudgeSlot(message);
  return (
    slot !== null &&
    compareSlots(slot, history.currentSlot) === 0 &&
    getPrayerStatus(history, slot) === 'due'
  );
}

export function shouldNotifyOfNudge(
  slot: PrayerSlot,
  {calendar, history, now}: RecipientState,
): boolean {
  const isPast = now >= getSlotEnd(calendar, slot);
  const isLogged = getDayLogs(history.logsByMonth, slot.date)[slot.prayer] !== undefined;
  return !isPast && !isLogged && !isMutedByPause(history.pauses, slot);
}
