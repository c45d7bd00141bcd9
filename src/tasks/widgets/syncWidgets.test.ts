import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext, loadContext} from '../../../dev/testing/testContext';
import {handlePrayedAction} from '../alerts/handlePrayedAction';
import {startPause} from '../tracker/pauseTracking';
import {syncWidgets} from './syncWidgets';

let context;
let publisher;

beforeEach(async () => {
  context = await createTestContext({seed: seedNewUser});
  publisher = context.services.widgetPublisher;
  await syncWidgets(context);
});

test('publishes 30 days for an onboarded user', () => {
  expect(publisher.getSnapshot().days).toHaveLength(30);
});

test('uses the app’s language and direction', async () => {
  context.stores.settings.changeSettings({language: 'ar'});

  await syncWidgets(context);

  const {isRightToLeft, labels, days} = publisher.getSnapshot();
  expect([isRightToLeft, labels.city, days[0].times[0].name]).toEqual([true, 'لندن', 'الفجر']);
});

test('on a 12-hour clock, only the next prayer has AM or PM', async () => {
  context.stores.device.setState({uses24HourClock: false});

  await syncWidgets(context);

  const {days, entries} = publisher.getSnapshot();
  expect(entries[0].nextTime).toBe(`${days[0].times[0].time}\u00A0AM`);
});

test('publishes a prayer logged from a notification', async () => {
  const slot = {date: '2027-01-09', prayer: 'asr'};

  await handlePrayedAction(context, {notificationId: 'asr-alert', slot});

  expect(publisher.getSnapshot().days[0].times[3].mark).toBe('prayed');
});

test('a tracking pause leaves the snapshot identical', async () => {
  const expectedSnapshot = publisher.getSnapshot();
  startPause(context, {date: '2027-01-09', prayer: 'fajr'}, true);

  await syncWidgets(context);

  expect(publisher.getSnapshot()).toEqual(expectedSnapshot);
});

test('clears the snapshot for a user who has a location but is not onboarded', async () => {
  context.stores.settings.changeSettings({onboarded: false});

  await syncWidgets(context);

  expect(publisher.getSnapshot()).toBeNull();
});

test('clears the snapshot once the stored data is deleted and unloaded', async () => {
  await context.services.keyValueStorage.clear();
  context.stores.settings.unload();

  await syncWidgets(context);

  expect(publisher.getSnapshot()).toBeNull();
});

test('keeps the snapshot while the settings are unreadable', async () => {
  const expectedSnapshot = publisher.getSnapshot();
  context.services.keyValueStorage.failReads();

  await syncWidgets(await loadContext(context.services));

  expect(publisher.getSnapshot()).toBe(expectedSnapshot);
});
