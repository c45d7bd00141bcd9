import {OSLO} from '../../../dev/scenarios/locations';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext} from '../../../dev/testing/testContext';
import {logPrayer} from '../tracker/logPrayer';
import {startWidgetSync} from './startWidgetSync';

const FRAME_MS = 16;
const ASR = {date: '2027-01-09', prayer: 'asr'};

let context;
let publishSnapshot;
let stopSync;

function setActive(isActive) {
  context.services.appLifecycle.setActive(isActive);
  context.stores.device.refreshAll();
}

function returnToForeground() {
  setActive(false);
  setActive(true);
}

function advanceToMidnight() {
  context.services.clock.setNow('2027-01-10T00:00:00Z');
  context.stores.device.refreshClock();
}

beforeEach(async () => {
  context = await createTestContext({seed: seedNewUser});
  jest.useFakeTimers();
  stopSync = startWidgetSync(context);
  await jest.runAllTimersAsync();
  publishSnapshot = jest.spyOn(context.services.widgetPublisher, 'publishSnapshot');
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

test('publishes on start', () => {
  expect(context.services.widgetPublisher.getSnapshot().labels.city).toBe('London');
});

test.each([
  ['a log', () => logPrayer(context, ASR)],
  ['a change of location', () => context.stores.settings.changeSettings({location: OSLO})],
  ['a change of language', () => context.stores.settings.changeSettings({language: 'ar'})],
  ['a return to the foreground', returnToForeground],
  ['midnight', advanceToMidnight],
])('publishes after %s', async (_, applyChange) => {
  applyChange();
  await jest.runAllTimersAsync();

  expect(publishSnapshot).toHaveBeenCalledTimes(1);
});

test('does not publish in the frame that answers a tap', async () => {
  logPrayer(context, ASR);
  await jest.advanceTimersByTimeAsync(FRAME_MS);

  expect(publishSnapshot).not.toHaveBeenCalled();
});

test('merges consecutive logs into one write', async () => {
  logPrayer(context, ASR);
  logPrayer(context, {...ASR, prayer: 'dhuhr'});
  await jest.runAllTimersAsync();

  expect(publishSnapshot).toHaveBeenCalledTimes(1);
});

test('publishes a pending change without a timer when the app leaves the foreground', async () => {
  logPrayer(context, ASR);
  setActive(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(publishSnapshot).toHaveBeenCalledTimes(1);
});

test('does not reload settings that were unloaded', async () => {
  context.stores.settings.unload();
  await jest.runAllTimersAsync();

  expect(context.stores.settings.getState().status).toBe('loading');
});

test('tells the user when a write fails', async () => {
  publishSnapshot.mockRejectedValue(new Error('Simulated write failure'));

  logPrayer(context, ASR);
  await jest.runAllTimersAsync();

  expect(context.stores.snackbar.getState().snackbar.message).toMatch(/widgets/);
});

test('does not publish once stopped', async () => {
  logPrayer(context, ASR);
  stopSync();
  await jest.runAllTimersAsync();

  expect(publishSnapshot).not.toHaveBeenCalled();
});
