import {expect, test} from '@playwright/test';
import {openPreview, restartApp} from '../support/preview';

test('33 taps show 33, end with a strong pulse and survive a restart', async ({page}) => {
  const tapTarget = page.getByRole('button', {name: /^Count,/});
  async function openTasbih() {
    await page.getByRole('tab', {name: 'Tools'}).click();
    await page.getByRole('button', {name: /^Tasbih,/}).click();
  }

  await openPreview(page, {scenario: 'today'});
  await openTasbih();
  await expect(page.getByRole('radio', {name: '33'})).toBeChecked();
  await tapTarget.click({clickCount: 33});

  await expect(tapTarget.getByText('33', {exact: true})).toBeVisible();
  const pulses = await page.evaluate(() => window.preview.fakes.haptics.pulses.getState());
  expect(pulses).toEqual([...Array(32).fill('light'), 'strong']);

  await restartApp(page);
  await openTasbih();
  await expect(tapTarget.getByText('33', {exact: true})).toBeVisible();
});
