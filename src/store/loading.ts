import {fromUnixTime} from 'date-fns/fromUnixTime';
import {shiftMonth, toIsoMonth} from '../domain/calendarDate';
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

export function areAllStoresReady(stores: Stores): boolean {
  return listLoadableStores(stores).every(store => store.getState().status === 'ready');
}

/** Deletes every document and leaves each store as on a first launch. */
export async function eraseAllStores(stores: Stores): Promise<void> {
  await stores.persistence.eraseDocuments(async () => {
    // Loads are serialized per store, so this waits for any that could still deliver erased data.
    await loadAllStores(stores);
    listLoadableStores(stores).forEach(store => store.unload());
  });
  await loadAllStores(stores);
  if (!areAllStoresReady(stores)) {
    throw new Error('A store is unreadable after eraseDocuments');
  }
}
