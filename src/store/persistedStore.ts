import {Mutex} from 'async-mutex';
import type {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Unsubscribe} from '../services/subscription';
import type {Persistence} from './persistence';

export type LoadStatus = 'loading' | 'ready' | 'failed';

/** A store whose content comes from storage. */
export interface LoadableStore {
  getState: () => {status: LoadStatus};
  subscribe: (listener: () => void) => Unsubscribe;
  /** Reads whatever is not loaded yet. Never rejects: a failure sets `status` to `failed`. */
  load: () => Promise<void>;
  /** Discards the in-memory content and refuses updates until the next `load`. */
  unload: () => void;
}

interface PersistedState<Data> {
  status: LoadStatus;
  /** `defaultData` until `status` is `ready`. */
  data: Data;
}

export interface PersistedStore<Data>
  extends StoreApi<PersistedState<Data>>, Pick<LoadableStore, 'load' | 'unload'> {
  getData: () => Data;
  /** Returns false and changes nothing unless loaded, so unread data is never overwritten. */
  updateData: (getNextData: (data: Data) => Data) => boolean;
}

interface DocumentDefinition<Data> {
  key: string;
  schema: z.ZodType<Data>;
  defaultData: NoInfer<Data>;
}

/** Creates a store that mirrors one document. */
export function createPersistedStore<Data>(
  persistence: Persistence,
  {key, schema, defaultData}: DocumentDefinition<Data>,
): PersistedStore<Data> {
  const store = createStore<PersistedState<Data>>(() => ({status: 'loading', data: defaultData}));
  const loadMutex = new Mutex();

  async function loadDocument(): Promise<void> {
    if (store.getState().status === 'ready') {
      return;
    }
    const result = await persistence.readDocument(key, schema);
    store.setState(
      result.isReadable ? {status: 'ready', data: result.value ?? defaultData} : {status: 'failed'},
    );
  }

  function updateData(getNextData: (data: Data) => Data): boolean {
    const {status, data} = store.getState();
    if (status !== 'ready') {
      return false;
    }
    const nextData = getNextData(data);
    if (nextData !== data) {
      persistence.writeDocument(key, nextData);
      store.setState({data: nextData});
    }
    return true;
  }

  return {
    ...store,
    getData: () => store.getState().data,
    updateData,
    load: () => loadMutex.runExclusive(loadDocument),
    unload: () => store.setState(store.getInitialState()),
  };
}
