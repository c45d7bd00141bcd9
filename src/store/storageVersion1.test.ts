import {createFakeServices} from '../../dev/fakes';
import {loadContext} from '../../dev/testing/testContext';
import {createStores} from '.';
import fixture from './storageVersion1.fixture.json';

const STORE_NAMES = Object.entries(createStores(createFakeServices()))
  .filter(([, store]) => 'load' in store)
  .map(([name]) => name);

async function loadFixture() {
  const services = createFakeServices();
  for (const [key, document] of Object.entries(fixture)) {
    services.keyValueStorage.entries.set(key, JSON.stringify(document));
  }
  return (await loadContext(services)).stores;
}

function getLoadedData(stores, key) {
  const [storeName, month] = key.split('/');
  if (storeName === 'prayerLogs') {
    return stores.prayerLogs.getState().logsByMonth[month];
  }
  const data = stores[storeName].getData();
  return month ? {[month]: data[month]} : data;
}

test.each(Object.keys(fixture))('the version 1 document %s opens whole', async key => {
  expect(getLoadedData(await loadFixture(), key)).toEqual(fixture[key].data);
});

test.each(STORE_NAMES)('the fixture has a document for the store %s', async name => {
  const {stores: emptyStores} = await loadContext(createFakeServices());
  const stores = await loadFixture();

  expect(stores[name].getState()).not.toEqual(emptyStores[name].getState());
});
