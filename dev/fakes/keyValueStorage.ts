import type {KeyValueStorage} from '../../src/services/keyValueStorage';
import type {TextStore} from './textStore';

type KeyFilter = (key: string) => boolean;

export interface FakeKeyValueStorage extends KeyValueStorage {
  entries: TextStore;
  /** Keys of every successful write, in order. */
  writtenKeys: string[];
  failReads: (matchesKey?: KeyFilter) => void;
  failWrites: () => void;
  clearFailures: () => void;
}

export function createFakeKeyValueStorage(entries: TextStore): FakeKeyValueStorage {
  const writtenKeys: string[] = [];
  let isReadFailing: KeyFilter = () => false;
  let areWritesFailing = false;

  return {
    entries,
    writtenKeys,
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    getItem: key =>
      isReadFailing(key)
        ? Promise.reject(new Error(`Simulated read failure for key "${key}"`))
        : Promise.resolve(entries.get(key) ?? null),
    setMany: newEntries => {
      if (areWritesFailing) {
        return Promise.reject(new Error('Simulated write failure'));
      }
      Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
      writtenKeys.push(...Object.keys(newEntries));
      return Promise.resolve();
    },
    clear: () => {
      [...entries.keys()].forEach(key => entries.delete(key));
      return Promise.resolve();
    },
    failReads: (matchesKey = () => true) => {
      isReadFailing = matchesKey;
    },
    failWrites: () => {
      areWritesFailing = true;
    },
    clearFailures: () => {
      isReadFailing = () => false;
      areWritesFailing = false;
    },
  };
}
