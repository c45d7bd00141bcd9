import {setPrayerAlert} from '../../../dev/scenarios/alertScenarios';
import {JAKARTA, LONDON} from '../../../dev/scenarios/locations';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext, loadContext} from '../../../dev/testing/testContext';
import {sendTestAlert} from './sendTestAlert';
import {showFriendNotification} from './showFriendNotification';
import {syncNotifications} from './syncNotifications';

let context;
let scheduler;

beforeEach(async () => {
  context = await createTestContext({seed: seedNewUser});
  scheduler = context.services.notificationScheduler;
  await syncNotifications(context);
});

function syncAtInstant(instant) {
  context.services.clock.setNow(instant);
  return syncNotifications(context);
}

function syncAtLocation(location) {
  context.stores.settings.changeSettings({location});
  return syncNotifications(context);
}

/** Calls `listener` with the call count after each `scheduleNotification`. */
function observeScheduling(listener) {
  const {scheduleNotification} = scheduler;
  let callCount = 0;
  scheduler.scheduleNotification = async (...parameters) => {
    await scheduleNotification(...parameters);
    listener(++callCount);
  };
}

test('a second run leaves the same 36 notifications', async () => {
  const expected = scheduler.listPending();
  await syncNotifications(context);
  expect(expected).toHaveLength(36);
  expect(scheduler.listPending()).toEqual(expected);
});

test("overlapping runs for city A, B and A leave only A's alerts", async () => {
  const expected = scheduler.listPending();
  let lastRun;
  observeScheduling(callCount => {
    if (callCount === 10) {
      lastRun = syncAtLocation(LONDON);
    }
  });
  await syncAtLocation(JAKARTA);
  await lastRun;
  expect(scheduler.listPending()).toEqual(expected);
});

test('never exceeds 50 pending while it replaces a full Ramadan schedule', async () => {
  context.stores.alertSettings.updateData(settings => ({...settings, hasSuhoorReminder: true}));
  await syncAtInstant('2027-02-16T01:00:00Z');
  const pendingCounts = [];
  observeScheduling(() => pendingCounts.push(scheduler.listPending().length));
  await syncAtLocation(JAKARTA);
  expect(pendingCounts).toHaveLength(43);
  expect(Math.max(...pendingCounts)).toBeLessThanOrEqual(50);
});

test('a failure midway leaves a full week of alerts', async () => {
  observeScheduling(callCount => scheduler.setBehavior({isSchedulingFailing: callCount === 10}));
  await expect(syncAtLocation(JAKARTA)).rejects.toThrow('Simulated scheduling failure');
  expect(scheduler.listPending()).toHaveLength(36);
});

test('an alert that is due but delayed is still delivered', async () => {
  scheduler.setBehavior({isDeliveryDelayed: true});
  await syncAtInstant('2027-01-09T16:14:00Z');
  scheduler.setBehavior({isDeliveryDelayed: false});
  await scheduler.deliverDue();
  expect(scheduler.listDelivered()).toMatchObject([{title: 'Time for Maghrib'}]);
});

test('a delayed alert is cancelled if the user turns it off', async () => {
  scheduler.setBehavior({isDeliveryDelayed: true});
  setPrayerAlert(context, 'maghrib', {mode: 'off'});
  await syncAtInstant('2027-01-09T16:14:00Z');
  expect(scheduler.listPending()[0].title).toBe('Time for Isha');
});

test('a delivered alert is not scheduled again', async () => {
  await syncAtInstant('2027-01-09T16:12:00Z');
  expect(scheduler.listDelivered()).toHaveLength(1);
  expect(scheduler.listPending()[0].title).toBe('Time for Isha');
});

test('restores the alarms that a force-stop dropped', async () => {
  scheduler.dropAlarms();
  await syncNotifications(await loadContext(context.services));
  expect(scheduler.listPending().filter(({hasAlarm}) => hasAlarm)).toHaveLength(36);
});

test('schedules inexact alerts once the exact-alarm permission is revoked', async () => {
  scheduler.setPermissions({exactAlarms: 'denied'});
  scheduler.dropAlarms();
  await syncNotifications(context);
  expect(
    scheduler.listPending().filter(({hasAlarm, isExact}) => hasAlarm && !isExact),
  ).toHaveLength(36);
});

test('keeps a pending test alert', async () => {
  await sendTestAlert(context);
  await syncNotifications(context);
  expect(scheduler.listPending()[0]).toMatchObject({title: 'Test alert', channel: {key: 'makkah'}});
});

test('removes pending and displayed notifications for a user who is not onboarded', async () => {
  await showFriendNotification(context, {id: 'nudge', title: 'Nudge', body: 'Maghrib'});
  context.stores.settings.changeSettings({onboarded: false});
  await syncNotifications(context);
  expect([...scheduler.listPending(), ...scheduler.listDelivered()]).toEqual([]);
});

test.each(['settings', 'alertSettings'])(
  'changes nothing while %s is unreadable',
  async failingKey => {
    setPrayerAlert(context, 'isha', {offsetMin: 5});
    await syncNotifications(context);
    const expected = scheduler.listPending();
    context.services.keyValueStorage.failReads(key => key === failingKey);
    await syncNotifications(await loadContext(context.services));
    expect(scheduler.listPending()).toEqual(expected);
  },
);
