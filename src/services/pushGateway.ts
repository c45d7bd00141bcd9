import type {Unsubscribe} from './subscription';

export interface PushGateway {
  /** Returns this device's push token, or null if push is unavailable. */
  register: () => Promise<string | null>;
  /** A push only signals that the inbox changed; the app then fetches it. */
  onMessage: (listener: () => void) => Unsubscribe;
}
