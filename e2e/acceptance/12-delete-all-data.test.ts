import {expect, test} from '@playwright/test';
import {SERVER_URL} from '../playwright.config';
import {openPreview, restartApp} from '../support/preview';

function readToken(page) {
  return page.evaluate(() => window.preview.fakes.secureStorage.getToken());
}

async function fetchProfileStatus(request, token) {
  const headers = {authorization: `Bearer ${token}`};
  return (await request.get(`${SERVER_URL}/profiles/me`, {headers})).status();
}

test('deleting all data empties storage, removes the remote profile and returns to onboarding', async ({
  page,
  request,
}) => {
  await openPreview(page, {scenario: 'established-user'});
  await page.getByRole('tab', {name: 'Friends'}).click();
  await page.getByRole('textbox', {name: 'Display name'}).fill('Amina');
  await page.getByRole('button', {name: 'Join community'}).click();
  await expect.poll(() => readToken(page)).not.toBeNull();
  const token = await readToken(page);
  expect(await fetchProfileStatus(request, token)).toBe(200);

  await page.getByRole('tab', {name: 'Today'}).click();
  await page.getByRole('button', {name: 'Settings', exact: true}).click();
  await page.getByRole('button', {name: 'Delete all data'}).click();
  await page.getByRole('button', {name: 'Delete everything'}).click();
  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Begin'})).toBeVisible();
  await restartApp(page);

  expect(await page.evaluate(() => window.preview.fakes.keyValueStorage.getAllKeys())).toEqual([]);
  expect(await readToken(page)).toBeNull();
  expect(await fetchProfileStatus(request, token)).toBe(401);
});
