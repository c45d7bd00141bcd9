import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ErrorLog} from '../services/errorLog';
import type {KeyValueStorage} from '../services/keyValueStorage';

const STORAGE_VERSION = 1;

const envelopeSchema = z.object({version: z.literal(STORAGE_VERSION), data: z.unknown()});

type ReadResult<Value> = {isReadable: true; value: Value} | {isReadable: false};

interface PersistenceState {
  hasUnsavedChanges: boolean;
}

/** Versioned JSON documents with validated reads and ordered writes. */
export interface Persistence extends StoreApi<PersistenceState> {
  listKeys: () => Promise<ReadResult<string[]>>;
  /** The value is null if `key` is absent. Damaged data or another version is unreadable. */
  readDocument: <Data>(key: string, schema: z.ZodType<Data>) => Promise<ReadResult<Data | null>>;
  /** Queues a write. If it fails, it stays queued and `hasUnsavedChanges` is set. */
  writeDocument: (key: string, data: unknown) => void;
  /** Writes everything queued. Never rejects: a failure sets `hasUnsavedChanges`. */
  flushWrites: () => Promise<void>;
  /**
   * Deletes every document, runs `onErased`, and discards each write queued until it has finished.
   * If the deletion fails, this rejects and the queue is kept.
   */
  eraseDocuments: (onErased?: () => Promise<void>) => Promise<void>;
}

export function createPersistence(storage: KeyValueStorage, errorLog: ErrorLog): Persistence {
  const store = createStore<PersistenceState>(() => ({hasUnsavedChanges: false}));
  const writeMutex = new Mutex();
  let queuedEntries: Record<string, string> = {};

  async function attemptRead<Value>(readValue: () => Promise<Value>): Promise<ReadResult<Value>> {
    try {
      return {isReadable: true, value: await readValue()};
    } catch (error) {
      errorLog.recordError(error);
      return {isReadable: false};
    }
  }

  async function writeQueuedEntries(): Promise<void> {
    const entries = queuedEntries;
    if (Object.keys(entries).length === 0) {
      return;
    }
    queuedEntries = {};
    try {
      await storage.setMany(entries);
      store.setState({hasUnsavedChanges: false});
    } catch (error) {
      errorLog.recordError(error);
      queuedEntries = {...entries, ...queuedEntries};
      store.setState({hasUnsavedChanges: true});
    }
  }

  function flushWrites(): Promise<void> {
    return writeMutex.runExclusive(writeQueuedEntries);
  }

  return {
    ...store,
    flushWrites,
    listKeys: () => attemptRead(() => storage.getAllKeys()),
    readDocument: (key, schema) =>
      attemptRead(async () => {
        const json = await storage.getItem(key);
        return json === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
      }),
    writeDocument: (key, data) => {
      queuedEntries[key] = JSON.stringify({version: STORAGE_VERSION, data});
      void flushWrites();
    },
    eraseDocuments: onErased =>
      writeMutex.runExclusive(async () => {
        await storage.clear();
        await onErased?.();
        queuedEntries = {};
        store.setState({hasUnsavedChanges: false});
      }),
  };
}
