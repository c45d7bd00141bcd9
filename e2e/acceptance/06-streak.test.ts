import {expect, test} from '@playwright/test';
import {openPreview} from '../support/preview';

test('five prayers on each of three past days make a streak of 3', async ({page}) => {
  await openPreview(page, {scenario: 'tracker-first-day'});
  const weekGrid = page.getByRole('group', {name: 'Last 7 days'});
  const editor = page.getByRole('dialog');

  for (const date of ['Wednesday 6 January', 'Thursday 7 January', 'Friday 8 January']) {
    await weekGrid.getByRole('button', {name: date}).click();
    await editor.getByRole('button', {name: 'Mark the rest on time'}).click();
    await editor.getByRole('button', {name: 'Close'}).click();
    await expect(editor).toBeHidden();
  }

  await expect(page.getByLabel('Current streak, 3 days')).toBeVisible();
});
