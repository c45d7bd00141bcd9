import {createStore, type StoreApi} from 'zustand/vanilla';

/** An observable list of a fake's output, for assertions and the preview's panel. */
export interface Recorder<Entry> extends StoreApi<Entry[]> {
  append: (entry: Entry) => void;
}

export function createRecorder<Entry>(): Recorder<Entry> {
  const store = createStore<Entry[]>(() => []);
  return {...store, append: entry => store.setState(entries => [...entries, entry], true)};
}
