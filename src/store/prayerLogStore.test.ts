import {seedEstablishedUser} from '../../dev/scenarios/seeds';
import {createTestServices} from '../../dev/testing/testContext';
import {createStores} from '.';

let storage;
let store;

beforeEach(async () => {
  const services = await createTestServices({seed: seedEstablishedUser});
  storage = services.keyValueStorage;
  store = createStores(services).prayerLogs;
});

test('recent months load without the older ones', async () => {
  await store.loadSince('2026-12');
  expect(Object.keys(store.getState().logsByMonth)).toEqual(['2026-12', '2027-01']);
});

test('the status stays loading while older months are unread', async () => {
  await store.loadSince('2026-12');
  expect(store.getState().status).toBe('loading');
});

test('an update before any load is refused', () => {
  expect(store.updateDay('2027-01-09', () => ({}))).toBe(false);
});

test('an update made while older months load is kept', async () => {
  await store.loadSince('2026-12');
  const pendingLoad = store.load();
  store.updateDay('2027-01-08', () => ({}));
  await pendingLoad;
  expect(store.getState().logsByMonth['2027-01']['2027-01-08']).toEqual({});
});

test('a damaged month refuses updates while the others accept them', async () => {
  storage.entries.set('prayerLogs/2026-10', '{"version":1,"data":');
  await store.load();
  expect(store.updateDay('2026-10-01', () => ({}))).toBe(false);
  expect(store.updateDay('2027-01-09', () => ({}))).toBe(true);
});

test('a failed read succeeds on retry', async () => {
  storage.failReads(key => key === 'prayerLogs/2026-10');
  await store.load();
  expect(store.getState().status).toBe('failed');
  storage.clearFailures();
  await store.load();
  expect(store.getState()).toMatchObject({status: 'ready', unreadMonths: []});
});
