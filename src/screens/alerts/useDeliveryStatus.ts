import {useStore} from 'zustand';
import {useAppContext} from '../../hooks/useAppContext';

export type DeliveryStatus = 'ready' | 'delayed' | 'blocked' | 'failed';

/** Summarizes whether alerts can arrive on time. Returns null until the permissions are known. */
export function useDeliveryStatus(): DeliveryStatus | null {
  const {permissions, hasSyncFailed} = useStore(useAppContext().stores.alertStatus);
  if (permissions && permissions.notifications !== 'granted') {
    return 'blocked';
  }
  if (hasSyncFailed) {
    return 'failed';
  }
  return permissions && (Object.values(permissions).includes('denied') ? 'delayed' : 'ready');
}
