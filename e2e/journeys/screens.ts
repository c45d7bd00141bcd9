import {expect, type Locator, type Page} from '@playwright/test';
import type {ZonedCoordinates} from '../../src/domain/geography';
import {finishOnboarding, requestLocation} from '../support/onboarding';
import {openPreview} from '../support/preview';
import {moveDevice, readNextAlert, readWidget} from './device';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

/** Other tabs stay mounted and can hold the same text. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

export function getPrayedToggle(page: Page, name: string): Locator {
  return page.getByRole('checkbox', {name: `Prayed ${name}`});
}

export function getGreeting(page: Page): Locator {
  return page.getByRole('button', {name: /Check in$/});
}

export async function onboardWithGps(
  page: Page,
  location: ZonedCoordinates,
  now: string,
): Promise<void> {
  await openPreview(page, {scenario: 'fresh-install'});
  await moveDevice(page, location, now);
  await requestLocation(page);
  await finishOnboarding(page);
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Denies the location prompt, and chooses the first search result for `city`. */
export async function onboardManually(page: Page, city: string): Promise<void> {
  await page.evaluate(() => window.preview.fakes.locationProvider.setOutcome('denied'));
  await requestLocation(page);
  await chooseCity(page, city);
  await finishOnboarding(page);
  await expect(page.getByRole('timer')).toBeVisible();
}

export async function chooseCity(page: Page, city: string): Promise<void> {
  await page.getByRole('textbox', {name: 'City or town'}).fill(city);
  await page
    .getByRole('button', {name: new RegExp(`^${city}, `)})
    .first()
    .click();
}

/** Asserts that Today's sun arc, the widget and the next alert all put `prayer` at `time`. */
export async function expectNextPrayer(page: Page, prayer: string, time: string): Promise<void> {
  await expect(page.getByText(prayer + time, {exact: true})).toBeVisible();
  await expect.poll(() => readWidget(page)).toMatchObject({nextPrayer: `${prayer} ${time}`});
  await expect.poll(() => readNextAlert(page)).toMatch(new RegExp(`^Time for ${prayer}.*${time}`));
}
