import {expect, test} from '@playwright/test';
import {openPreview} from '../support/preview';
import {deliverAlertsUntil} from './device';
import {getGreeting, getPrayedToggle, onboardManually, openTab, pressButton} from './screens';

test.beforeEach(async ({page, context}) => {
  await openPreview(page, {scenario: 'fresh-install', now: '2027-01-09T20:00:00Z'});
  await context.setOffline(true);
  await page.evaluate(() =>
    window.preview.fakes.notificationScheduler.setPermissions({
      notifications: 'denied',
      exactAlarms: 'denied',
      batteryExemption: 'denied',
    }),
  );
  await onboardManually(page, 'London');
});

test('offline and with no permissions, a first complete day opens a lesson', async ({page}) => {
  for (const prayer of ['Fajr', 'Dhuhr', 'Asr', 'Maghrib', 'Isha']) {
    await getPrayedToggle(page, prayer).click();
  }
  await expect(getGreeting(page)).toContainText('All five');
  await openTab(page, 'Grow');
  await pressButton(page, 'See all lessons');

  await expect(page.getByRole('button', {name: /, Open$/})).toHaveCount(2);
});

test('alerts arrive once notifications are allowed, even without exact alarms', async ({page}) => {
  await expect(page.getByText('Adhan alerts are off')).toBeVisible();
  await page.evaluate(() =>
    window.preview.fakes.notificationScheduler.setPermissions({notifications: 'granted'}),
  );
  await deliverAlertsUntil(page, '2027-01-10T07:00:00Z');
  await page.evaluate(() => window.preview.fakes.appLifecycle.setActive(true));

  await expect(page.getByText('Alerts may be late')).toBeVisible();
  expect(
    await page.evaluate(() => window.preview.fakes.notificationScheduler.listDelivered()),
  ).toMatchObject([{title: 'Time for Fajr'}]);
});
