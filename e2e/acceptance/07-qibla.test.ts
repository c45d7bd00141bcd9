import {expect, test} from '@playwright/test';
import {openPreview} from '../support/preview';

test('in London the Qibla screen shows a bearing of 119° and guides the user to it', async ({
  page,
}) => {
  await openPreview(page, {scenario: 'today'});
  await page.getByRole('tab', {name: 'Tools'}).click();
  await page.getByRole('button', {name: 'Open compass'}).click();

  await expect(page.getByText('119°', {exact: true})).toBeVisible();
  await expect(page.getByText('Turn right 41°')).toBeVisible();

  await page.evaluate(() => window.preview.fakes.motionSensors.setConditions({headingDeg: 119}));
  await expect(page.getByText('Facing the Qibla')).toBeVisible();
});
