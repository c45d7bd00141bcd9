import {expect, test} from '@playwright/test';
import {openPreview} from '../support/preview';

test('cash of 10000 on the silver nisab owes 250.00', async ({page}) => {
  await openPreview(page, {scenario: 'today'});
  await page.getByRole('tab', {name: 'Tools'}).click();
  await page.getByRole('button', {name: /^Zakat,/}).click();

  await page.getByRole('radio', {name: 'Nisab, Silver'}).click();
  await page.getByLabel('Silver price per gram').fill('0.8');
  await page.getByLabel('Gold price per gram').fill('60');
  await page.getByLabel('Cash and savings').fill('10000');
  await page.getByRole('button', {name: 'Calculate'}).click();

  await expect(page.getByRole('group', {name: 'Zakat due, 250.00'})).toContainText('250.00');
});
