import uuid from 'react-native-uuid';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {getDayLogs, type LogStatus, type PrayerLog} from '../../domain/tracker/prayerLog';
import type {AppContext} from '../appContext';

export function findLog({stores}: AppContext, {date, prayer}: PrayerSlot): PrayerLog | undefined {
  return getDayLogs(stores.prayerLogs.getState().logsByMonth, date)[prayer];
}

/** Stores `log`, or deletes the slot's log if it is null. Returns false if the month is unread. */
export function writeLog(
  {stores}: AppContext,
  {date, prayer}: PrayerSlot,
  log: PrayerLog | null,
): boolean {
  return stores.prayerLogs.updateDay(date, logs => {
    const otherLogs = {...logs};
    delete otherLogs[prayer];
    return log ? {...otherLogs, [prayer]: log} : otherLogs;
  });
}

/** Creates the slot's log, or changes only its status. Returns false if the month is unread. */
export function writeStatus(context: AppContext, slot: PrayerSlot, status: LogStatus): boolean {
  const log = findLog(context, slot) ?? {
    id: uuid.v4(),
    loggedAt: context.services.clock.getNow().getTime(),
  };
  return writeLog(context, slot, {...log, status});
}
