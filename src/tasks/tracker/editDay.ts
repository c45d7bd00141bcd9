import type {IsoDate} from '../../domain/calendarDate';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {isSlotEditable, listUnloggedSlots} from '../../domain/tracker/editWindow';
import type {LogStatus} from '../../domain/tracker/prayerLog';
import type {AppContext} from '../appContext';
import {showUndoSnackbar} from '../showUndoSnackbar';
import {getTrackerHistory} from './getTrackerHistory';
import {findLog, writeLog, writeStatus} from './writeLog';

function canEditSlot(context: AppContext, slot: PrayerSlot): boolean {
  const history = getTrackerHistory(context);
  return history !== null && isSlotEditable(history, slot);
}

/** Does nothing unless `slot` is editable. */
export function setPrayerStatus(context: AppContext, slot: PrayerSlot, status: LogStatus): void {
  if (canEditSlot(context, slot) && writeStatus(context, slot, status)) {
    context.services.haptics.playPulse('light');
  }
}

/** Removes the slot's log and offers Undo. Does nothing unless `slot` is logged and editable. */
export function removeLog(context: AppContext, slot: PrayerSlot): void {
  const log = findLog(context, slot);
  if (!log || !canEditSlot(context, slot)) {
    return;
  }
  const {t, formatTimeName} = context.stores.locale.getState();
  writeLog(context, slot, null);
  context.services.haptics.playPulse('light');
  const message = t('tracker.log.removed', {prayer: formatTimeName(slot.prayer, slot.date)});
  showUndoSnackbar(context, message, () => writeLog(context, slot, log));
}

export function markUnloggedOnTime(context: AppContext, date: IsoDate): void {
  const history = getTrackerHistory(context);
  if (history) {
    listUnloggedSlots(history, date).forEach(slot => writeStatus(context, slot, 'onTime'));
    context.services.haptics.playPulse('success');
  }
}
