import {createTestContext} from '../../../dev/testing/testContext';
import fixture from './backupVersion1.fixture.json';
import {pickBackup} from './pickBackup';

test.each([
  [20_000_000, 'valid'],
  [20_000_001, 'tooLarge'],
])('a backup of %i bytes is %s', async (sizeBytes, status) => {
  const context = await createTestContext();
  context.services.documentStore.setPickedFile({text: JSON.stringify(fixture), sizeBytes});

  expect(await pickBackup(context)).toMatchObject({status});
});

test('cancelling the picker gives no result', async () => {
  expect(await pickBackup(await createTestContext())).toBeNull();
});

test('a file that the system cannot open is unreadable', async () => {
  const context = await createTestContext();
  jest.spyOn(context.services.documentStore, 'pickTextFile').mockRejectedValue(new Error('EIO'));

  expect(await pickBackup(context)).toEqual({status: 'unreadable'});
});
