import {z} from 'zod';
import {createFakeErrorLog} from '../../dev/fakes/errorLog';
import {createFakeKeyValueStorage} from '../../dev/fakes/keyValueStorage';
import {createPersistedStore} from './persistedStore';
import {createPersistence} from './persistence';

const STORED_JSON = '{"version":1,"data":7}';

function createCounter(storedJson) {
  const storage = createFakeKeyValueStorage(new Map(storedJson ? [['counter', storedJson]] : []));
  const persistence = createPersistence(storage, createFakeErrorLog());
  const store = createPersistedStore(persistence, {
    key: 'counter',
    schema: z.int(),
    defaultData: 0,
  });
  async function incrementCounter() {
    store.updateData(count => count + 1);
    await persistence.flushWrites();
  }
  return {storage, persistence, store, incrementCounter};
}

test('loads the stored document', async () => {
  const {store} = createCounter(STORED_JSON);
  await store.load();
  expect(store.getState()).toEqual({status: 'ready', data: 7});
});

test('loads the default when nothing is stored', async () => {
  const {store} = createCounter();
  await store.load();
  expect(store.getState()).toEqual({status: 'ready', data: 0});
});

test('stores the last of several overlapping updates', async () => {
  const {storage, store, incrementCounter} = createCounter();
  await store.load();
  await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);
  expect(storage.entries.get('counter')).toBe('{"version":1,"data":3}');
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['data that fails the schema', '{"version":1,"data":"seven"}'],
  ['a newer version', '{"version":2,"data":7}'],
])('never overwrites %s', async (_description, storedJson) => {
  const {storage, store, incrementCounter} = createCounter(storedJson);
  await store.load();
  await incrementCounter();
  expect(storage.entries.get('counter')).toBe(storedJson);
});

test('refuses an update before loading', () => {
  expect(createCounter(STORED_JSON).store.updateData(() => 1)).toBe(false);
});

test('a second load recovers from a failed read', async () => {
  const {storage, store} = createCounter(STORED_JSON);
  storage.failReads();
  await store.load();
  storage.clearFailures();
  await store.load();
  expect(store.getData()).toBe(7);
});

describe('after a failed write', () => {
  async function createCounterWithFailedWrite() {
    const counter = createCounter(STORED_JSON);
    await counter.store.load();
    counter.storage.failWrites();
    await counter.incrementCounter();
    counter.storage.clearFailures();
    return counter;
  }

  test('reports unsaved changes', async () => {
    const {persistence} = await createCounterWithFailedWrite();
    expect(persistence.getState().hasUnsavedChanges).toBe(true);
  });

  test('the next flush stores the change', async () => {
    const {storage, persistence} = await createCounterWithFailedWrite();
    await persistence.flushWrites();
    expect(storage.entries.get('counter')).toBe('{"version":1,"data":8}');
  });

  test('erasing discards the change', async () => {
    const {storage, persistence} = await createCounterWithFailedWrite();
    await persistence.eraseDocuments();
    await persistence.flushWrites();
    expect(await storage.getAllKeys()).toEqual([]);
  });
});
