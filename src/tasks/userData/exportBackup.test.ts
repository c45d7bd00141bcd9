import {
  createDailyUserBackup,
  seedDailyUser,
  TEN_YEARS_DAYS,
} from '../../../dev/scenarios/dataSeeds';
import {MEMBER_NAME, MEMBER_SCENARIO} from '../../../dev/scenarios/testIdentities';
import {createTestContext, createTestServices, loadContext} from '../../../dev/testing/testContext';
import {createStores} from '../../store';
import {loadEssentialStores} from '../../store/loading';
import {parseBackup} from './backupFile';
import {exportBackup} from './exportBackup';

function readSharedText({shareSheet, documentStore}) {
  return documentStore.cachedFiles.get(shareSheet.sharedFiles.getState()[0].uri);
}

test('one dated JSON file is shared', async () => {
  const context = await createTestContext({seed: seedDailyUser});
  await exportBackup(context);

  expect(context.services.shareSheet.sharedFiles.getState()).toEqual([
    {uri: 'file:///cache/awwab-backup-2027-01-09.json', mimeType: 'application/json'},
  ]);
});

test('an export right after launch waits for the whole history', async () => {
  const services = await createTestServices({seed: seedDailyUser});
  const stores = createStores(services);
  await loadEssentialStores(stores);
  await exportBackup({services, stores});

  expect(parseBackup(readSharedText(services)).backup).toEqual(await createDailyUserBackup());
});

test('the file holds neither the token nor the profile', async () => {
  const context = await createTestContext(MEMBER_SCENARIO);
  await exportBackup(context);
  const text = readSharedText(context.services);

  expect(text).not.toContain(await context.services.secureStorage.getToken());
  expect(text).not.toContain(MEMBER_NAME);
});

test('nothing is exported while one month is unreadable', async () => {
  const services = await createTestServices({seed: seedDailyUser});
  services.keyValueStorage.failReads(key => key === 'prayerLogs/2026-10');
  const context = await loadContext(services);
  await exportBackup(context);

  expect(services.shareSheet.sharedFiles.getState()).toEqual([]);
  expect(context.stores.snackbar.getState().snackbar.message).toMatch(/No backup was made/);
});

test('a failure of the share sheet is shown', async () => {
  const context = await createTestContext({seed: seedDailyUser});
  context.services.shareSheet.setFailing(true);
  await exportBackup(context);

  expect(context.stores.snackbar.getState().snackbar.message).toMatch(/couldn’t be exported/);
});

test('ten years of daily use stay under half of the limit when pretty-printed', async () => {
  const backup = await createDailyUserBackup(TEN_YEARS_DAYS);
  const text = JSON.stringify(backup, null, 4).replaceAll('\n', '\r\n');

  expect(Buffer.byteLength(text)).toBeLessThan(10_000_000);
  expect(parseBackup(text).status).toBe('valid');
});
