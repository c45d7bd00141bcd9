import {expect, test} from '@playwright/test';
import {finishOnboarding, getTimeRows, requestLocation} from '../support/onboarding';
import {openPreview} from '../support/preview';

test('refusing location leads to a city search, and then to that city’s times', async ({page}) => {
  await openPreview(page, {scenario: 'fresh-install', now: '2027-01-09T10:00:00Z'});
  await page.evaluate(() => window.preview.fakes.locationProvider.setOutcome('denied'));
  await requestLocation(page);
  await page.getByRole('textbox', {name: 'City or town'}).fill('Mecca');
  await page.getByRole('button', {name: /^Makkah, Saudi Arabia/}).click();
  await finishOnboarding(page);

  await expect(page.getByText('Saturday 9 January · Makkah')).toBeVisible();
  await expect(getTimeRows(page)).toContainText([
    /05:[34]\d/,
    /07:0\d/,
    /12:2\d/,
    /15:3\d/,
    /17:5\d/,
    /19:2\d/,
  ]);
  expect(await page.pageErrors()).toEqual([]);
});
