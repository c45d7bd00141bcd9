import {expect, test} from '@playwright/test';
import {OSLO, TROMSO} from '../../dev/scenarios/locations';
import {openPreview} from '../support/preview';
import {restartAppAt, setClock} from './device';
import {expectNextPrayer, getGreeting, getPrayedToggle, onboardWithGps, openTab} from './screens';

test('Isha logged at 00:30 completes the previous date', async ({page}) => {
  await openPreview(page, {scenario: 'today', now: '2027-01-09T23:50:00Z'});
  await setClock(page, '2027-01-10T00:30:00Z');
  await getPrayedToggle(page, 'Isha, Last night').click();

  await expect(page.getByText('Isha logged on time')).toBeVisible();
  await expect(getGreeting(page)).toContainText('All five');
  await restartAppAt(page, '2027-01-10T09:00:00Z');
  await openTab(page, 'Tracker');
  await expect(page.getByLabel('Current streak, 13 days')).toBeVisible();
});

test('in Oslo in June, Isha is still the next prayer after midnight', async ({page}) => {
  await onboardWithGps(page, OSLO, '2027-06-21T23:00:00+02:00');
  await setClock(page, '2027-06-22T00:05:00+02:00');

  await expect(page.getByText('Tuesday 22 June · Oslo')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Isha in 0 hours/);
  await expectNextPrayer(page, 'Isha', '00:12');
});

test('in Tromsø in June, alerts and widgets follow the estimated times', async ({page}) => {
  await onboardWithGps(page, TROMSO, '2027-06-22T18:00:00+02:00');

  await expect(page.getByText('Today’s times are estimated')).toBeVisible();
  await expectNextPrayer(page, 'Maghrib', '20:48');
});

test('the countdown to Fajr omits the hour that daylight saving skips', async ({page}) => {
  await openPreview(page, {scenario: 'today', now: '2027-03-27T23:00:00Z'});

  await expectNextPrayer(page, 'Fajr', '04:49');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Fajr in 4 hours 4\d minutes/);
});
