import {JAKARTA, OSLO} from '../../../dev/scenarios/locations';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext} from '../../../dev/testing/testContext';
import {locateDevice} from './locateDevice';

function createOsloContext() {
  return createTestContext({seed: context => seedNewUser(context, OSLO)});
}

test('replaces a manual location with the position', async () => {
  const context = await createOsloContext();
  await locateDevice(context);
  expect(context.stores.settings.getData().location).toMatchObject({
    cityLabel: 'London',
    source: 'gps',
  });
});

test('keeps the saved location when the read fails', async () => {
  const context = await createOsloContext();
  context.services.locationProvider.setOutcome('timeout');
  expect(await locateDevice(context)).toEqual({status: 'timeout'});
  expect(context.stores.settings.getData().location).toEqual(OSLO);
});

test('keeps a city that was chosen during the read', async () => {
  const context = await createOsloContext();
  const pendingRead = locateDevice(context);
  context.stores.settings.changeSettings({location: JAKARTA});
  await pendingRead;
  expect(context.stores.settings.getData().location).toEqual(JAKARTA);
});

test('discards a fix that arrives after the settings were deleted', async () => {
  const context = await createOsloContext();
  const pendingRead = locateDevice(context);
  context.stores.settings.unload();
  expect(await pendingRead).toEqual({status: 'superseded'});
});
