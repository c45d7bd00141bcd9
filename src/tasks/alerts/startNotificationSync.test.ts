import {setPrayerAlert, startMutedPause} from '../../../dev/scenarios/alertScenarios';
import {JAKARTA} from '../../../dev/scenarios/locations';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext} from '../../../dev/testing/testContext';
import {listLoadableStores} from '../../store/loading';
import {startNotificationSync} from './startNotificationSync';

let context;
let unsubscribe;

async function waitForPending() {
  await new Promise(resolve => setTimeout(resolve));
  return context.services.notificationScheduler.listPending();
}

beforeEach(async () => {
  context = await createTestContext({seed: seedNewUser});
  unsubscribe = startNotificationSync(context);
  await waitForPending();
});

afterEach(() => unsubscribe());

test('schedules the alerts at once', async () => {
  expect(await waitForPending()).toHaveLength(36);
});

test('follows a change of alert settings', async () => {
  setPrayerAlert(context, 'maghrib', {mode: 'silent'});
  expect((await waitForPending())[0].channel.key).toBe('silent');
});

test('follows a change of location', async () => {
  context.stores.settings.changeSettings({location: JAKARTA});
  expect((await waitForPending())[0].title).toBe('Time for Fajr · Jakarta');
});

test('follows a change of language', async () => {
  context.stores.settings.changeSettings({language: 'ar'});
  expect((await waitForPending())[0].title).toBe('حان وقت صلاة المغرب');
});

test('follows a pause that mutes alerts', async () => {
  startMutedPause(context);
  expect(await waitForPending()).toEqual([]);
});

test('extends the schedule at midnight', async () => {
  context.services.clock.setNow('2027-01-10T00:00:00Z');
  context.stores.device.refreshClock();
  expect((await waitForPending()).at(-1).prayedAction.slot).toEqual({
    date: '2027-01-16',
    prayer: 'isha',
  });
});

test('refreshes on a return to the foreground', async () => {
  await context.services.notificationScheduler.cancelAll();
  context.stores.device.setState({isActive: false});
  context.stores.device.setState({isActive: true});
  expect(await waitForPending()).toHaveLength(36);
});

test('does not reload stores that were unloaded', async () => {
  listLoadableStores(context.stores).forEach(store => store.unload());
  await waitForPending();
  expect(context.stores.settings.getState().status).toBe('loading');
});
