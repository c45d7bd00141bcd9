import type {DeepLinks} from '../deepLinks';

interface LinkSource extends DeepLinks {
  /** Passes `url` to the subscribers or, if there are none, keeps it as the launch URL. */
  emitUrl: (url: string) => void;
}

/** `getInitialUrl` is called only once, because the system repeats its answer on every call. */
export function createLinkSource(getInitialUrl: () => Promise<string | null>): LinkSource {
  const listeners = new Set<(url: string) => void>();
  let getLaunchUrl = getInitialUrl;
  return {
    takeLaunchUrl: () => {
      const launchUrl = getLaunchUrl();
      getLaunchUrl = () => Promise.resolve(null);
      return launchUrl;
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl: url => {
      if (listeners.size === 0) {
        getLaunchUrl = () => Promise.resolve(url);
      }
      listeners.forEach(listener => listener(url));
    },
  };
}
