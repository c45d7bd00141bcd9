import {expect, test, type Page} from '@playwright/test';
import {openPreview} from '../support/preview';
import {listUpcomingAlerts, readNextAlert, restartAppAt} from './device';
import {getGreeting, getPrayedToggle, getVisibleText, openTab, pressButton} from './screens';

/** The second day of Ramadan, during Dhuhr, with Fajr logged and a streak of 12. */
const MIDDAY = '2027-02-09T13:00:00Z';
const FASTING_CHALLENGE = 'Break your fast promptly';

async function openPauseSheet(page: Page): Promise<void> {
  await openTab(page, 'Tracker');
  await pressButton(page, /^Pause tracking/);
}

async function resumeTracking(page: Page): Promise<void> {
  await pressButton(page, 'Resume');
  await pressButton(page, 'Resume tracking');
}

test.beforeEach(({page}) => openPreview(page, {scenario: 'today', now: MIDDAY}));

test('during a pause started mid-day, Today asks for neither prayer nor fasting', async ({
  page,
}) => {
  await expect(getVisibleText(page, FASTING_CHALLENGE)).toBeVisible();
  await openPauseSheet(page);
  await pressButton(page, 'Start pause');
  await openTab(page, 'Today');

  await expect(getPrayedToggle(page, 'Fajr')).toBeChecked();
  await expect(getPrayedToggle(page, 'Dhuhr, Excused')).toBeVisible();
  await expect(getGreeting(page)).toContainText('A time to rest');
  await expect(getVisibleText(page, FASTING_CHALLENGE)).toBeHidden();
});

test('muted alerts return when the pause ends', async ({page}) => {
  await openPauseSheet(page);
  await page.getByRole('switch', {name: /^Mute prayer alerts/}).click();
  await pressButton(page, 'Start pause');
  await expect.poll(() => listUpcomingAlerts(page)).toEqual([]);

  await restartAppAt(page, '2027-02-15T13:00:00Z');
  await resumeTracking(page);
  await expect.poll(() => readNextAlert(page)).toMatch(/^Time for Asr/);
});

test('a backdated pause restores the streak, which outlasts the pause', async ({page}) => {
  await restartAppAt(page, '2027-02-11T13:00:00Z');
  await openPauseSheet(page);
  await expect(page.getByLabel('Current streak, 0 days')).toBeAttached();
  await pressButton(page, 'Previous day');
  await pressButton(page, 'Previous day');
  await pressButton(page, 'Start pause');

  await restartAppAt(page, '2027-02-15T20:00:00Z');
  await resumeTracking(page);
  await getPrayedToggle(page, 'Isha').click();
  await restartAppAt(page, '2027-02-16T13:00:00Z');
  await openTab(page, 'Tracker');
  await expect(page.getByLabel('Current streak, 12 days')).toBeVisible();
});
