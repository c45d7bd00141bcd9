/** What a fake keeps across app restarts: memory in tests, Web Storage in the preview. */
export interface TextStore {
  keys: () => Iterable<string>;
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  delete: (key: string) => void;
}

/** Returns the store of one fake. Stores of different namespaces share no keys. */
export type OpenTextStore = (namespace: string) => TextStore;

export const openMemoryTextStore: OpenTextStore = () => new Map<string, string>();
