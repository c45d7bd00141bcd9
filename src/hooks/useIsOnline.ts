import {useSyncExternalStore} from 'react';
import {useAppContext} from './useAppContext';

export function useIsOnline(): boolean {
  const {subscribe, isOnline} = useAppContext().services.networkMonitor;
  return useSyncExternalStore(subscribe, isOnline);
}
