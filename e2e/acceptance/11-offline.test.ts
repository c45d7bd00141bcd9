import {expect, test} from '@playwright/test';
import {openPreview} from '../support/preview';

test('offline, Grow and Tracker show their content and Friends shows its notice', async ({
  page,
  context,
}) => {
  await openPreview(page, {scenario: 'friends'});
  await context.setOffline(true);

  await page.getByRole('tab', {name: 'Grow'}).click();
  await expect(page.getByText('Verse of the day')).toBeVisible();

  await page.getByRole('tab', {name: 'Tracker'}).click();
  await expect(page.getByLabel('Current streak, 12 days')).toBeVisible();

  await page.getByRole('tab', {name: 'Friends'}).click();
  await expect(page.getByText('Reconnect to send')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Nudge Bilal'})).toBeDisabled();
});
