import type {TextStore} from '../fakes/textStore';

export function createWebTextStore(storage: Storage, namespace: string): TextStore {
  const prefix = `${namespace}:`;
  return {
    keys: () =>
      Object.keys(storage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    get: key => storage.getItem(prefix + key) ?? undefined,
    set: (key, value) => storage.setItem(prefix + key, value),
    delete: key => storage.removeItem(prefix + key),
  };
}
