import {expect, test} from '@playwright/test';
import {finishOnboarding, getTimeRows, requestLocation} from '../support/onboarding';
import {openPreview} from '../support/preview';

test('granting location leads to six times for the current date and a countdown', async ({
  page,
}) => {
  await openPreview(page, {scenario: 'fresh-install', now: '2027-01-09T15:19:00Z'});
  await requestLocation(page);
  await finishOnboarding(page);

  await expect(page.getByText('Saturday 9 January · London')).toBeVisible();
  await expect(getTimeRows(page)).toContainText([
    '06:24',
    '08:04',
    '12:13',
    '13:54',
    '16:15',
    '17:46',
  ]);
  const countdown = page.getByRole('timer', {name: /^Maghrib in/});
  const initialText = await countdown.textContent();
  await expect(countdown).not.toHaveText(initialText);
});
