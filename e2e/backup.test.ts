import {expect, test} from '@playwright/test';
import {openPreview} from './support/preview';

function readExportedText(page) {
  return page.evaluate(() => [...window.preview.fakes.documentStore.cachedFiles.values()][0]);
}

async function exportBackup(page) {
  await page.getByRole('button', {name: 'Settings', exact: true}).click();
  await page.getByRole('button', {name: 'Export a backup'}).click();
  await expect.poll(() => readExportedText(page)).toBeDefined();
  return readExportedText(page);
}

test('a backup restores everything that was deleted after its export', async ({page}) => {
  await openPreview(page, {scenario: 'established-user', now: '2027-01-09T15:19:00Z'});
  const text = await exportBackup(page);
  await page.getByRole('button', {name: 'Delete all data'}).click();
  await page.getByRole('button', {name: 'Delete everything'}).click();

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name: 'Restore a backup', exact: true}).click(),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
  await page.getByRole('button', {name: 'Restore', exact: true}).click();
  await page.getByRole('button', {name: 'Allow notifications'}).click();

  expect(JSON.parse(await exportBackup(page))).toEqual(JSON.parse(text));
});
