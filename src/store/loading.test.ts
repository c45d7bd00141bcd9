import {seedDailyUser} from '../../dev/scenarios/dataSeeds';
import {createTestContext, createTestServices} from '../../dev/testing/testContext';
import {createStores} from '.';
import {eraseAllStores, listLoadableStores, loadAllStores} from './loading';

const LATENCY_MS = 100;

/** The operation takes effect at once, and its result arrives after `LATENCY_MS`. */
function delayResults(storage, method) {
  const runOperation = storage[method];
  storage[method] = async (...args) => {
    const result = await runOperation(...args);
    await new Promise(resolve => setTimeout(resolve, LATENCY_MS));
    return result;
  };
}

function listStates(stores) {
  return listLoadableStores(stores).map(store => store.getState());
}

async function expectFirstLaunchState({services, stores}) {
  await jest.runAllTimersAsync();
  expect(listStates(stores)).toEqual(listStates((await createTestContext()).stores));
  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a load in flight brings no erased data back', async () => {
  const services = await createTestServices({seed: seedDailyUser});
  const stores = createStores(services);
  delayResults(services.keyValueStorage, 'getItem');
  loadAllStores(stores);
  await jest.advanceTimersByTimeAsync(0);
  eraseAllStores(stores);

  await expectFirstLaunchState({services, stores});
});

test('a write in flight and one queued behind it are erased', async () => {
  const context = await createTestContext({seed: seedDailyUser});
  delayResults(context.services.keyValueStorage, 'setMany');
  context.stores.settings.changeSettings({theme: 'dark'});
  await jest.advanceTimersByTimeAsync(0);
  eraseAllStores(context.stores);
  context.stores.settings.changeSettings({theme: 'light'});

  await expectFirstLaunchState(context);
});

test('a write made while storage is being cleared is discarded', async () => {
  const context = await createTestContext({seed: seedDailyUser});
  delayResults(context.services.keyValueStorage, 'clear');
  eraseAllStores(context.stores);
  await jest.advanceTimersByTimeAsync(0);
  context.stores.settings.changeSettings({theme: 'dark'});

  await expectFirstLaunchState(context);
});

test('a write that failed earlier is not retried after erasing', async () => {
  const {services, stores} = await createTestContext({seed: seedDailyUser});
  services.keyValueStorage.failWrites();
  stores.settings.changeSettings({theme: 'dark'});
  await eraseAllStores(stores);
  services.keyValueStorage.clearFailures();
  await stores.persistence.flushWrites();

  await expectFirstLaunchState({services, stores});
});

test('erasing rejects if storage is unreadable afterwards', async () => {
  const {services, stores} = await createTestContext({seed: seedDailyUser});
  services.keyValueStorage.failReads();

  await expect(eraseAllStores(stores)).rejects.toThrow('unreadable');
});
