import {seedEstablishedUser, seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext, createTestServices, loadContext} from '../../../dev/testing/testContext';
import {findPause} from '../../domain/tracker/trackingPause';
import {completeOnboarding} from '../completeOnboarding';
import {getTrackerHistory} from '../tracker/getTrackerHistory';
import fixture from './backupVersion1.fixture.json';
import {buildBackup} from './exportBackup';
import {importBackup} from './importBackup';

const PHONE_IN_USE = {seed: seedNewUser};

test('a version 1 backup restored on a new phone exports the same after a restart', async () => {
  const context = await createTestContext();
  await importBackup(context, fixture);
  completeOnboarding(context);
  await context.stores.persistence.flushWrites();

  expect(buildBackup(await loadContext(context.services))).toEqual(fixture);
});

test('a phone in use keeps its settings and alerts', async () => {
  const context = await createTestContext(PHONE_IN_USE);
  const {settings, alertSettings} = buildBackup(context);
  await importBackup(context, fixture);

  expect(buildBackup(context)).toMatchObject({
    settings,
    alertSettings,
    prayerLogs: fixture.prayerLogs,
  });
});

test('an open pause in the backup does not pause a phone in use', async () => {
  const context = await createTestContext({...PHONE_IN_USE, now: '2027-01-09T20:00:00Z'});
  await importBackup(context, fixture);
  const {pauses, currentSlot} = getTrackerHistory(context);

  expect(pauses).toHaveLength(fixture.pauses.length);
  expect(findPause(pauses, currentSlot)).toBeUndefined();
});

test('a second import, days later, writes nothing', async () => {
  const {services, stores} = await createTestContext(PHONE_IN_USE);
  await importBackup({services, stores}, fixture);
  services.clock.setNow('2027-01-20T12:00:00Z');
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  expect(await importBackup(await loadContext(services), fixture)).toBe('unchanged');
  expect(setMany).not.toHaveBeenCalled();
});

test('all documents of an import reach storage in one write', async () => {
  const context = await createTestContext(PHONE_IN_USE);
  const setMany = jest.spyOn(context.services.keyValueStorage, 'setMany');
  await importBackup(context, fixture);

  expect(setMany).toHaveBeenCalledTimes(1);
});

test('a milestone that the import reaches is not celebrated', async () => {
  const source = await createTestContext({
    seed: context => seedEstablishedUser(context, {streakLength: 30}),
  });
  const context = await createTestContext(PHONE_IN_USE);
  await importBackup(context, buildBackup(source));

  expect(context.stores.celebration.getData()).toMatchObject({milestone: 30, isDismissed: true});
});

test('nothing is imported while one store is unreadable', async () => {
  const services = await createTestServices(PHONE_IN_USE);
  services.keyValueStorage.failReads(key => key === 'zakatHistory');
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  expect(await importBackup(await loadContext(services), fixture)).toBe('storageUnreadable');
  expect(setMany).not.toHaveBeenCalled();
});

test('a failed write is reported, and a retry stores everything', async () => {
  const context = await createTestContext();
  context.services.keyValueStorage.failWrites();
  expect(await importBackup(context, fixture)).toBe('unsaved');

  context.services.keyValueStorage.clearFailures();
  expect(await importBackup(context, fixture)).toBe('imported');
  expect(buildBackup(await loadContext(context.services))).toEqual(fixture);
});
