import {expect, test} from '@playwright/test';
import {finishOnboarding, requestLocation} from './support/onboarding';
import {openPreview, restartApp} from './support/preview';

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime('2027-01-09T15:19:00Z');
  await openPreview(page);
});

test('a prayer marked after onboarding is kept across a restart', async ({page}) => {
  await requestLocation(page);
  await finishOnboarding(page);
  const asrToggle = page.getByRole('checkbox', {name: /Asr/});
  await asrToggle.click();
  await expect(asrToggle).toBeChecked();

  await restartApp(page);
  await expect(asrToggle).toBeChecked();
});

test('switching to Arabic mirrors the screen at once', async ({page}) => {
  const englishBox = await page.getByText('No ads, no sign-in, no tracking').boundingBox();
  await page.getByRole('button', {name: 'العربية'}).click();
  const arabicBox = await page.getByText('بلا إعلانات').boundingBox();

  const arabicRightMargin = page.viewportSize().width - arabicBox.x - arabicBox.width;
  expect(arabicRightMargin).toBeCloseTo(englishBox.x);
});
