import {expect, test, type Page} from '@playwright/test';
import {openPreview} from '../support/preview';
import {listUpcomingAlerts, readNextAlert, readWidget, restartAppAt, setClock} from './device';
import {getGreeting, getPrayedToggle, getVisibleText, openTab, pressButton} from './screens';

const FIRST_NIGHT = '2027-02-07T20:00:00Z';

async function enableSuhoorReminder(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await page.getByRole('switch', {name: /^Suhoor reminder/}).click();
  await pressButton(page, 'Back');
}

test('Ramadan begins on the night before the first fast', async ({page}) => {
  await openPreview(page, {scenario: 'today', now: '2027-02-07T16:50:00Z'});
  await enableSuhoorReminder(page);
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Maghrib in/);
  await setClock(page, FIRST_NIGHT);

  await expect(getVisibleText(page, 'Night of 1 Ramadan 1448')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Suhoor ends in 9 hours/);
  await expect.poll(() => readNextAlert(page)).toMatch(/^Suhoor ends at 05:34/);
  await expect.poll(() => readWidget(page)).toMatchObject({hijriDate: '1 Ramadan 1448'});
});

test('a Ramadan challenge done on Today counts in Grow on the next day', async ({page}) => {
  await openPreview(page, {scenario: 'today', now: '2027-02-08T10:00:00Z'});
  await pressButton(page, 'Done: mark today’s challenge');
  await restartAppAt(page, '2027-02-09T10:00:00Z');
  await openTab(page, 'Grow');

  await expect(page.getByLabel('Day 1, done')).toBeVisible();
  await expect(page.getByLabel('Day 2, today')).toBeVisible();
});

test('a later Fajr from "Match my mosque" does not extend Suhoor', async ({page}) => {
  await openPreview(page, {scenario: 'today', now: FIRST_NIGHT});
  await getPrayedToggle(page, 'Isha').click();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Match my mosque/);
  await page.getByRole('button', {name: 'Increase Fajr'}).click({clickCount: 5});
  await restartAppAt(page, '2027-02-08T05:34:00Z');

  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Iftar in/);
  await expect(getGreeting(page)).not.toContainText(/Suhoor|night/);
  await expect.poll(() => readNextAlert(page)).toMatch('Suhoor ended at 05:34. Fajr is at 05:39.');
});

test('the eve of Eid has no Suhoor', async ({page}) => {
  await openPreview(page, {scenario: 'today', now: '2027-03-08T17:00:00Z'});
  await enableSuhoorReminder(page);
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Iftar in/);
  await setClock(page, '2027-03-08T20:00:00Z');

  await expect(getGreeting(page)).toContainText('Eid Mubarak');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Fajr in/);
  expect(await readNextAlert(page)).toBe('Time for Fajr: It began at 04:38.');
  expect((await listUpcomingAlerts(page)).join()).not.toMatch(/Suhoor|Iftar/);
});
