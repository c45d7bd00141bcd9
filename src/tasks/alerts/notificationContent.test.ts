import {setPrayerAlert} from '../../../dev/scenarios/alertScenarios';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext} from '../../../dev/testing/testContext';
import {syncNotifications} from './syncNotifications';

async function getNotification(date, prayer, offsetMin, fajrAdjustmentMin = 0) {
  const context = await createTestContext({now: `${date}T01:00:00Z`, seed: seedNewUser});
  const {calculation} = context.stores.settings.getData();
  const adjustmentsMin = {...calculation.adjustmentsMin, fajr: fajrAdjustmentMin};
  context.stores.settings.changeSettings({calculation: {...calculation, adjustmentsMin}});
  setPrayerAlert(context, prayer, {offsetMin});
  await syncNotifications(context);
  return context.services.notificationScheduler
    .listPending()
    .find(({prayedAction}) => prayedAction?.slot.prayer === prayer);
}

test.each([
  [-10, 'Maghrib in 10 minutes', 'It begins at 16:12.'],
  [-1, 'Maghrib in 1 minute', 'It begins at 16:12.'],
  [0, 'Time for Maghrib', 'It began at 16:12.'],
  [10, 'Time for Maghrib', 'It began at 16:12.'],
])('an offset of %i reads "%s" and keeps the true time', async (offsetMin, title, body) => {
  expect(await getNotification('2027-01-09', 'maghrib', offsetMin)).toMatchObject({title, body});
});

test("names Friday's Dhuhr Jumu'ah", async () => {
  expect((await getNotification('2027-01-08', 'dhuhr', 0)).title).toBe('Time for Jumu’ah');
});

test.each([
  ['maghrib', -10, /^It’s not Iftar yet/],
  ['maghrib', 0, /^Iftar began/],
  ['fajr', -10, /^Suhoor ends at/],
  ['fajr', 0, /^Suhoor ended at/],
])('in Ramadan, %s with offset %i says %s', async (prayer, offsetMin, expected) => {
  expect((await getNotification('2027-02-16', prayer, offsetMin)).body).toMatch(expected);
});

test('an early alert for a later, adjusted Fajr says that Suhoor has ended', async () => {
  expect((await getNotification('2027-02-16', 'fajr', -10, 20)).body).toMatch(/^Suhoor ended at/);
});

test.each([
  ['Europe/Lisbon', 'Time for Maghrib'],
  ['Asia/Jakarta', 'Time for Maghrib · London'],
])('on a device set to %s, an alert for London reads "%s"', async (timeZone, expectedTitle) => {
  const context = await createTestContext({timeZone, seed: seedNewUser});
  await syncNotifications(context);
  expect(context.services.notificationScheduler.listPending()[0].title).toBe(expectedTitle);
});
