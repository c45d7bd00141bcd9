import type {Unsubscribe} from './subscription';

export interface AppLifecycle {
  /** Returns true while the app is in the foreground. */
  isActive: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
}
