import {expect, test, type Page} from '@playwright/test';
import {openPreview} from '../support/preview';

function listDeliveredAt(page: Page, instant: string) {
  return page.evaluate(async now => {
    const {clock, notificationScheduler} = window.preview.fakes;
    clock.setNow(now);
    await notificationScheduler.deliverDue();
    return notificationScheduler.listDelivered();
  }, instant);
}

test('a Dhuhr adhan with a +2 offset fires 2 minutes after Dhuhr with the chosen sound', async ({
  page,
}) => {
  await openPreview(page, {scenario: 'alerts-modes', now: '2027-01-09T11:00:00Z'});
  await page.getByRole('button', {name: 'Dhuhr, 12:09'}).click();
  await page.getByRole('radio', {name: 'Adhan'}).click();
  await page.getByRole('button', {name: 'Increase alert offset'}).click();
  await page.getByRole('button', {name: 'Increase alert offset'}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Settings', exact: true}).click();
  await page.getByRole('button', {name: /^Adhan sound/}).click();
  await page.getByRole('radio', {name: /^Madinah/}).click();

  expect(await listDeliveredAt(page, '2027-01-09T12:10:30Z')).toEqual([]);
  expect(await listDeliveredAt(page, '2027-01-09T12:11:00Z')).toMatchObject([
    {title: 'Time for Dhuhr', channel: {key: 'madinah'}},
  ]);
});
