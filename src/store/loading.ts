import {shiftMonth, toIsoMonth} from '../domain/calendarDate';
import {fromUnixTime} from 'date-fns/fromUnixTime';
import type {Stores} from '.';
import type {LoadableStore} from './persistedStore';

export function listLoadableStores(stores: Stores): LoadableStore[] {
  return Object.values(stores).filter((store: object): store is LoadableStore => 'load' in store);
}

/** Loads what Today and background tasks need. Its cost is independent of the history's length. */
export async function loadEssentialStores(stores: Stores): Promise<void> {
  stores.device.refreshAll();
  const utcMonth = toIsoMonth(fromUnixTime(stores.device.getState().epochSeconds).toISOString());
  await Promise.all([
    stores.settings.load(),
    stores.tracking.load(),
    stores.prayerLogs.loadSince(shiftMonth(utcMonth, -1)),
  ]);
}

export async function loadAllStores(stores: Stores): Promise<void> {
  await Promise.all(listLoadableStores(stores).map(store => store.load()));
}

/** Repeats every failed read and write. */
export async function retryStorage(stores: Stores): Promise<void> {
  await Promise.all([loadAllStores(stores), stores.persistence.flushWrites()]);
}
