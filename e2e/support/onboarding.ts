import {expect, type Locator, type Page} from '@playwright/test';

export async function requestLocation(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Begin'}).click();
  await page.getByRole('button', {name: 'Use my location'}).click();
}

/** Accepts the defaults of every step after the location. */
export async function finishOnboarding(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByRole('heading', {name: 'Choose your adhan'})).toBeVisible();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Allow notifications'}).click();
}

export function getTimeRows(page: Page): Locator {
  return page.getByLabel(/^(Fajr|Sunrise|Dhuhr|Asr|Maghrib|Isha), \d\d:\d\d/);
}
