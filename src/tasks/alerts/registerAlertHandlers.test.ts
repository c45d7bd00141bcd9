import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext, loadContext} from '../../../dev/testing/testContext';
import {getDayLogs} from '../../domain/tracker/prayerLog';
import {createStores} from '../../store';
import {registerAlertHandlers} from './registerAlertHandlers';
import {syncNotifications} from './syncNotifications';

let services;
let scheduler;
let maghribAlert;

// The handlers get stores that are not loaded, as in a process that the system has just started.
beforeEach(async () => {
  const context = await createTestContext({seed: seedNewUser});
  services = context.services;
  scheduler = services.notificationScheduler;
  await syncNotifications(context);
  services.clock.setNow('2027-01-09T16:12:00Z');
  await scheduler.deliverDue();
  [maghribAlert] = scheduler.listDelivered();
  registerAlertHandlers({services, stores: createStores(services)});
});

async function readStoredLog() {
  const {stores} = await loadContext(services);
  return getDayLogs(stores.prayerLogs.getState().logsByMonth, '2027-01-09').maghrib;
}

function pressPrayedAt(instant) {
  services.clock.setNow(instant);
  return scheduler.pressPrayed(maghribAlert);
}

const findDisplayedAlert = () => scheduler.listDelivered().find(({id}) => id === maghribAlert.id);

test('deliveries keep the alerts going for weeks without a renewal notice', async () => {
  for (let deliveryCount = 0; deliveryCount < 70; deliveryCount++) {
    services.clock.setNow(new Date(scheduler.listPending()[0].triggerMs));
    await scheduler.deliverDue();
  }
  expect(scheduler.listDelivered().filter(({prayedAction}) => prayedAction)).toHaveLength(71);
});

test('a delivery renews the widget snapshot', async () => {
  services.clock.setNow('2027-01-12T12:30:00Z');
  await scheduler.deliverDue();
  const [firstEntry] = services.widgetPublisher.getSnapshot().entries;
  expect(firstEntry.startsAtMs).toBe(Date.parse('2027-01-12'));
});

describe('Prayed', () => {
  test('stores an on-time log', async () => {
    await pressPrayedAt('2027-01-09T16:30:00Z');
    expect(await readStoredLog()).toMatchObject({status: 'onTime'});
  });

  test('dismisses the alert', async () => {
    await pressPrayedAt('2027-01-09T16:30:00Z');
    expect(findDisplayedAlert()).toBeUndefined();
  });

  test('marks the prayer in the widgets', async () => {
    await pressPrayedAt('2027-01-09T16:30:00Z');
    const [{times}] = services.widgetPublisher.getSnapshot().days;
    expect(times.find(({name}) => name === 'Maghrib').mark).toBe('prayed');
  });

  test("logs the alert's own date as late 7 days on", async () => {
    await pressPrayedAt('2027-01-16T17:00:00Z');
    expect(await readStoredLog()).toMatchObject({status: 'late'});
  });

  test('refuses 8 days on, and says so', async () => {
    await pressPrayedAt('2027-01-17T17:00:00Z');
    expect(await readStoredLog()).toBeUndefined();
    expect(findDisplayedAlert().title).toBe('Maghrib wasn’t logged');
  });

  test('refuses before the prayer starts, and says so', async () => {
    await pressPrayedAt('2027-01-09T16:11:00Z');
    expect(await readStoredLog()).toBeUndefined();
    expect(findDisplayedAlert().body).toMatch(/hasn’t begun/);
  });

  test('never changes an existing log', async () => {
    await pressPrayedAt('2027-01-09T16:30:00Z');
    const expected = await readStoredLog();
    await pressPrayedAt('2027-01-09T22:00:00Z');
    expect(await readStoredLog()).toEqual(expected);
  });

  test('reports a failed write', async () => {
    services.keyValueStorage.failWrites();
    await pressPrayedAt('2027-01-09T16:30:00Z');
    expect(findDisplayedAlert().body).toMatch(/couldn’t be saved/);
  });

  test('can be retried from the failure notice', async () => {
    services.keyValueStorage.failWrites();
    await pressPrayedAt('2027-01-09T16:30:00Z');
    services.keyValueStorage.clearFailures();
    await scheduler.pressPrayed(findDisplayedAlert());
    expect(await readStoredLog()).toMatchObject({status: 'onTime'});
  });

  test('stores the log and records the error when the widgets fail', async () => {
    const error = new Error('Simulated widget failure');
    jest.spyOn(services.widgetPublisher, 'publishSnapshot').mockRejectedValue(error);
    await pressPrayedAt('2027-01-09T16:30:00Z');
    expect(await readStoredLog()).toBeDefined();
    expect(services.errorLog.errors.getState()).toEqual([error]);
  });
});
