import {expect, test} from '@playwright/test';
import {openPreview} from '../support/preview';
import {deliverAlertsUntil, readNextAlert, readWidget, restartAppAt} from './device';
import {expectNextPrayer, getGreeting} from './screens';

const TWO_WEEKS_LATER = '2027-01-23T13:00:00Z';

test.beforeEach(async ({page}) => {
  await openPreview(page, {scenario: 'today', now: '2027-01-09T15:19:00Z'});
  await expectNextPrayer(page, 'Maghrib', '16:12');
});

test('alerts and widgets stay current for two weeks in the background', async ({page}) => {
  await deliverAlertsUntil(page, TWO_WEEKS_LATER);

  expect(await readNextAlert(page)).toBe('Time for Asr: It began at 14:12.');
  expect(await readWidget(page)).toMatchObject({nextPrayer: 'Asr 14:12', prayedNames: []});
});

test('a launch after two weeks welcomes the user back with current times', async ({page}) => {
  await restartAppAt(page, TWO_WEEKS_LATER);

  await expect(getGreeting(page)).toContainText('Welcome back');
  await expectNextPrayer(page, 'Asr', '14:12');
});
