import {MEMBER_SCENARIO} from '../../../dev/scenarios/testIdentities';
import {createTestContext} from '../../../dev/testing/testContext';
import {startDeviceSync} from '../startDeviceSync';
import {logPrayer} from '../tracker/logPrayer';
import {deleteLocalIdentity} from './leaveCommunity';
import {registerInboxFetch} from './registerInboxFetch';
import {startCommunitySync} from './startCommunitySync';

const LIST_REQUESTS = ['listFriends', 'getInbox'];

let context, services;

/** Returns the requests that `runAction` causes. */
async function collectRequests(runAction) {
  services.communityApi.requests.setState([], true);
  await runAction();
  await jest.advanceTimersByTimeAsync(0);
  return services.communityApi.requests.getState();
}

function setClockToMaghrib() {
  services.clock.setNow(context.stores.prayerCalendar.getState().getTimes('2027-01-09').maghrib);
}

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext(MEMBER_SCENARIO);
  ({services} = context);
  registerInboxFetch(context);
  startDeviceSync(context);
  await collectRequests(() => startCommunitySync(context));
});

afterEach(() => jest.clearAllTimers());

describe.each([
  ['launching', () => startCommunitySync(context)],
  [
    'returning to the foreground',
    () => [false, true].forEach(isActive => services.appLifecycle.setActive(isActive)),
  ],
  [
    'reconnecting',
    () => [false, true].forEach(isOnline => services.networkMonitor.setOnline(isOnline)),
  ],
  ['a minute in the foreground', () => jest.advanceTimersByTimeAsync(60_000)],
  ['a background fetch', () => services.backgroundFetch.runScheduledTask()],
  ['a headless background fetch', () => services.backgroundFetch.runHeadlessTask()],
])('%s', (_name, runTrigger) => {
  test('fetches the lists', async () => {
    expect(await collectRequests(runTrigger)).toEqual(LIST_REQUESTS);
  });

  test('sends nothing at a prayer time', async () => {
    setClockToMaghrib();
    expect(await collectRequests(runTrigger)).toEqual([]);
  });

  test('sends nothing without a membership', async () => {
    await deleteLocalIdentity(context);
    expect(await collectRequests(runTrigger)).toEqual([]);
  });
});

test('a push fetches the lists, even at a prayer time', async () => {
  setClockToMaghrib();
  expect(await collectRequests(services.pushGateway.emitMessage)).toEqual(LIST_REQUESTS);
});

test('a minute in the background sends nothing', async () => {
  services.appLifecycle.setActive(false);
  expect(await collectRequests(() => jest.advanceTimersByTimeAsync(60_000))).toEqual([]);
});

test('completing the day adds no request to the periodic fetch', async () => {
  services.clock.setNow('2027-01-09T20:00:00Z');
  const requests = await collectRequests(async () => {
    ['asr', 'maghrib', 'isha'].forEach(prayer => logPrayer(context, {date: '2027-01-09', prayer}));
    await jest.advanceTimersByTimeAsync(60_000);
  });
  expect(requests).toEqual(LIST_REQUESTS);
});

test('the background fetch ends with the membership', async () => {
  await deleteLocalIdentity(context);
  expect(services.backgroundFetch.isScheduled()).toBe(false);
});
