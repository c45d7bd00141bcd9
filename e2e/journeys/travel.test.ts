import {expect, test} from '@playwright/test';
import {JAKARTA, LONDON} from '../../dev/scenarios/locations';
import {openPreview} from '../support/preview';
import {moveDevice, readNextAlert, readWidget, restartAppAt} from './device';
import {
  chooseCity,
  expectNextPrayer,
  getPrayedToggle,
  onboardManually,
  onboardWithGps,
  pressButton,
} from './screens';

const DEPARTURE = '2027-01-09T12:30:00+07:00';
const ARRIVAL = '2027-01-09T20:00:00Z';

test.describe('after a flight from Jakarta to London with a GPS location', () => {
  test.beforeEach(({page}) => onboardWithGps(page, JAKARTA, DEPARTURE));

  test('Today, alerts and widgets move to London', async ({page}) => {
    await moveDevice(page, LONDON, ARRIVAL);

    await expect(page.getByText('Prayer times updated for London')).toBeVisible();
    await expectNextPrayer(page, 'Fajr', '05:51');
  });

  test('a prayer logged in Jakarta keeps its date and grade', async ({page}) => {
    await getPrayedToggle(page, 'Dhuhr').click();
    await moveDevice(page, LONDON, ARRIVAL);
    await restartAppAt(page, ARRIVAL);

    await expect(getPrayedToggle(page, 'Dhuhr, On time')).toBeChecked();
    await expect
      .poll(() => readWidget(page))
      .toMatchObject({city: 'London', prayedNames: ['Dhuhr']});
  });
});

test.describe('after a flight from Jakarta to London with a manual location', () => {
  test.beforeEach(async ({page}) => {
    await openPreview(page, {scenario: 'fresh-install'});
    await moveDevice(page, JAKARTA, DEPARTURE);
    await onboardManually(page, 'Jakarta');
    await moveDevice(page, LONDON, ARRIVAL);
  });

  test('Today, alerts and widgets say that their times are Jakarta’s', async ({page}) => {
    await expect(page.getByText('Shown in Jakarta time')).toBeVisible();
    await expect.poll(() => readNextAlert(page)).toMatch(/^Time for Fajr · Jakarta/);
    await expect.poll(() => readWidget(page)).toMatchObject({city: 'Jakarta'});
  });

  test('Update leads to London’s times', async ({page}) => {
    await pressButton(page, 'Update');
    await chooseCity(page, 'London');

    await expectNextPrayer(page, 'Fajr', '05:51');
    await expect(page.getByText(/^Shown in/)).toBeHidden();
  });
});
