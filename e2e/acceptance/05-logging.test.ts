import {expect, test} from '@playwright/test';
import {openPreview, restartApp} from '../support/preview';

test('Asr marked before Maghrib is on time, and Isha cannot be marked early', async ({page}) => {
  await openPreview(page, {scenario: 'today', now: '2027-01-09T15:19:00Z'});
  const asrToggle = page.getByRole('checkbox', {name: 'Prayed Asr'});
  const ishaToggle = page.getByRole('checkbox', {name: 'Prayed Isha'});

  await asrToggle.click();
  await expect(page.getByText('Asr logged on time')).toBeVisible();
  await ishaToggle.click();
  await expect(page.getByText('Isha starts at 18:07')).toBeVisible();

  await restartApp(page);
  await expect(asrToggle).toBeChecked();
  await expect(asrToggle).toHaveAccessibleName('Prayed Asr, On time');
  await expect(ishaToggle).not.toBeChecked();
});
