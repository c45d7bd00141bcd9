import type {Unsubscribe} from './subscription';

export interface DeepLinks {
  /** Returns the URL that opened the app, or null. Each URL is returned only once. */
  takeLaunchUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}
