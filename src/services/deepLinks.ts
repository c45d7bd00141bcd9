import type {Unsubscribe} from './subscription';

export interface DeepLinks {
  /** Returns the URL that launched the app, or null. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}
