import {setImmediate as flushPromises} from 'node:timers/promises';
import {POSITIONS} from '../../../dev/fakes/locationProvider';
import {LONDON, OSLO} from '../../../dev/scenarios/locations';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext} from '../../../dev/testing/testContext';
import {startLocationSync} from './startLocationSync';

async function startSync({source = 'gps', position = POSITIONS.London} = {}) {
  const context = await createTestContext({
    seed: seedContext => seedNewUser(seedContext, {...LONDON, source}),
  });
  context.services.locationProvider.setCoordinates(position);
  startLocationSync(context);
  await flushPromises();
  return context;
}

function reopenAppAt({services, stores}, position) {
  services.locationProvider.setCoordinates(position);
  for (const isActive of [false, true]) {
    services.appLifecycle.setActive(isActive);
    stores.device.refreshAll();
  }
  return flushPromises();
}

function getLocation({stores}) {
  return stores.settings.getData().location;
}

test('follows a move at launch', async () => {
  const context = await startSync({position: POSITIONS.Birmingham});
  expect(getLocation(context).cityLabel).toBe('Birmingham');
});

test('follows a move on return to the foreground', async () => {
  const context = await startSync({position: POSITIONS.Riyadh});
  await reopenAppAt(context, POSITIONS.Jeddah);
  expect(getLocation(context)).toMatchObject(POSITIONS.Jeddah);
});

test('announces a move', async () => {
  const {stores} = await startSync({position: POSITIONS.Jeddah});
  expect(stores.snackbar.getState().snackbar.message).toBe('Prayer times updated for Jeddah');
});

test("offers a new country's method", async () => {
  const {stores} = await startSync({position: POSITIONS.Jeddah});
  stores.snackbar.getState().snackbar.action.onPress();
  expect(stores.settings.getData().calculation.method).toBe('UmmAlQura');
});

test('offers no method after a move within the country', async () => {
  const {stores} = await startSync({position: POSITIONS.Birmingham});
  expect(stores.snackbar.getState().snackbar.action).toBeUndefined();
});

test('never prompts', async () => {
  const context = await startSync();
  await reopenAppAt(context, POSITIONS.Jeddah);
  expect(context.services.locationProvider.getPromptCount()).toBe(0);
});

test('does not read the position for a manual location', async () => {
  const context = await startSync({source: 'manual'});
  const readPosition = jest.spyOn(context.services.locationProvider, 'readPosition');
  await reopenAppAt(context, POSITIONS.Jeddah);
  expect(readPosition).not.toHaveBeenCalled();
});

test('keeps a city that was chosen during the read', async () => {
  const context = await startSync();
  const pendingRead = reopenAppAt(context, POSITIONS.Jeddah);
  context.stores.settings.changeSettings({location: OSLO});
  await pendingRead;
  expect(getLocation(context)).toEqual(OSLO);
});

test('keeps the location silently when there is no fix', async () => {
  const context = await startSync();
  context.services.locationProvider.setOutcome('timeout');
  await reopenAppAt(context, POSITIONS.Jeddah);
  expect(getLocation(context).cityLabel).toBe('London');
  expect(context.stores.snackbar.getState().snackbar).toBeNull();
});

test("updates the location's zone when the device's zone changes", async () => {
  const context = await startSync({position: POSITIONS.Calais});
  expect(getLocation(context).timeZone).toBe('Europe/London');
  context.services.clock.setTimeZone('Europe/Paris');
  context.stores.device.refreshClock();
  await flushPromises();
  expect(getLocation(context).timeZone).toBe('Europe/Paris');
});
