import {useSyncExternalStore} from 'react';
import type {LoadableStore, LoadStatus} from '../store/persistedStore';
import {subscribeToInputs} from '../store/derivedStore';

function combineStatuses(stores: LoadableStore[]): LoadStatus {
  const statuses = stores.map(store => store.getState().status);
  if (statuses.includes('failed')) {
    return 'failed';
  }
  return statuses.includes('loading') ? 'loading' : 'ready';
}

/** Returns `failed` if any of `stores` failed, and `ready` once all are loaded. */
export function useLoadStatus(stores: LoadableStore[]): LoadStatus {
  const getStatus = (): LoadStatus => combineStatuses(stores);
  return useSyncExternalStore(
    listener => subscribeToInputs(stores, getStatus, listener),
    getStatus,
  );
}
