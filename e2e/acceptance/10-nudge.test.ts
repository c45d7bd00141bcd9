import {expect, test} from '@playwright/test';
import {openPreview} from '../support/preview';

// The server checks a nudge's date against its real clock. In London, 13:00 UTC precedes Maghrib.
const NOW = `${new Date().toISOString().slice(0, 10)}T13:00:00Z`;

async function joinOnNewDevice(browser, displayName) {
  const page = await (await browser.newContext()).newPage();
  await openPreview(page, {scenario: 'established-user', now: NOW});
  await page.evaluate(() =>
    window.preview.fakes.notificationScheduler.setPermissions({notifications: 'granted'}),
  );
  await page.getByRole('tab', {name: 'Friends'}).click();
  await page.getByRole('textbox', {name: 'Display name'}).fill(displayName);
  await page.getByRole('button', {name: 'Join community'}).click();
  return page;
}

async function addFriend(page, inviteCode) {
  await page.getByRole('button', {name: 'Add friend'}).click();
  await page.getByRole('textbox', {name: 'Invite code'}).fill(inviteCode);
  await page.getByRole('button', {name: 'Add', exact: true}).click();
}

async function nudgeForMaghrib(page, friendName) {
  await page.getByRole('button', {name: `Nudge ${friendName}`}).click();
  await page.getByRole('radio', {name: 'Maghrib'}).click();
  await page.getByRole('button', {name: 'Send nudge'}).click();
}

function listNotificationTitles(page) {
  return page.evaluate(() =>
    window.preview.fakes.notificationScheduler.listDelivered().map(({title}) => title),
  );
}

test('a nudge reaches a friend through the real server, and a second one is refused', async ({
  browser,
}) => {
  const sender = await joinOnNewDevice(browser, 'Amina');
  const recipient = await joinOnNewDevice(browser, 'Bilal');
  await addFriend(sender, await recipient.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText());

  await nudgeForMaghrib(sender, 'Bilal');
  await expect(sender.getByText('Nudge sent to')).toBeVisible();

  await recipient.evaluate(() => window.preview.fakes.pushGateway.emitMessage());
  await expect
    .poll(() => listNotificationTitles(recipient))
    .toEqual([expect.stringMatching(/Amina.*: Maghrib begins at/)]);
  await recipient.getByRole('radio', {name: 'Inbox, 1'}).click();
  await expect(recipient.getByText(/^Maghrib begins at/)).toBeVisible();

  await nudgeForMaghrib(sender, 'Bilal');
  await expect(sender.getByText('You’ve already nudged them for this prayer today.')).toBeVisible();
});

test.afterEach(({browser}) => Promise.all(browser.contexts().map(context => context.close())));
