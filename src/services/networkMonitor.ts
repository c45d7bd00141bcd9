import type {Unsubscribe} from './subscription';

export interface NetworkMonitor {
  /** Reports the system's connection state; it sends no request. */
  isOnline: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
}
