import {expect, test, type Page} from '@playwright/test';
import {openPreview} from '../support/preview';

/** Returns the times of today's pending alerts. London is on UTC in January. */
async function listAlertTimes(page: Page) {
  const pending = await page.evaluate(() =>
    window.preview.fakes.notificationScheduler.listPending(),
  );
  return pending
    .filter(({prayedAction}) => prayedAction?.slot.date === '2027-01-09')
    .map(({triggerMs}) => new Date(triggerMs).toISOString().slice(11, 16));
}

async function expectTimes(page: Page, {fajr, isha}) {
  await expect(page.getByRole('button', {name: `Fajr, ${fajr}`})).toBeVisible();
  await expect(page.getByRole('button', {name: `Isha, ${isha}, Alert`})).toBeVisible();
  await expect.poll(() => listAlertTimes(page)).toEqual([fajr, '12:09', '13:54', '16:12', isha]);
}

test('switching from MWL to ISNA changes Fajr and Isha and replaces their alerts', async ({
  page,
}) => {
  await openPreview(page, {scenario: 'today', now: '2027-01-09T03:00:00Z'});
  await expectTimes(page, {fajr: '06:02', isha: '18:07'});

  await page.getByRole('button', {name: 'Settings', exact: true}).click();
  await page.getByRole('button', {name: 'Calculation method, Muslim World League'}).click();
  await page.getByRole('radio', {name: /^ISNA/}).click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await expectTimes(page, {fajr: '06:22', isha: '17:54'});
});
