import {setImmediate as flushPromises} from 'node:timers/promises';
import {
  getIdentity,
  MEMBER_NAME,
  MEMBER_SCENARIO,
  sendTestMessage,
} from '../../../dev/scenarios/testIdentities';
import {createTestContext} from '../../../dev/testing/testContext';
import {createStores} from '../../store';
import {showFriendNotification} from '../alerts/showFriendNotification';
import {removeFriend} from './editFriends';
import {setStreakVisibility} from './publishStreak';
import {syncCommunity, syncInBackground} from './syncCommunity';

jest.mock('../alerts/showFriendNotification');

let context, services;

const getPublishedStreak = () => getIdentity(services, MEMBER_NAME).caller.profile.streak;
const syncInNewProcess = () => syncInBackground({services, stores: createStores(services)});

beforeEach(async () => {
  jest.clearAllMocks();
  context = await createTestContext(MEMBER_SCENARIO);
  ({services} = context);
});

describe('notifications', () => {
  test('a new nudge raises one, however often the app restarts', async () => {
    sendTestMessage(services, {from: 'Bilal', prayer: 'asr'});
    await syncInNewProcess();
    await syncInNewProcess();
    expect(showFriendNotification).toHaveBeenCalledTimes(1);
  });

  test('simultaneous syncs raise one', async () => {
    sendTestMessage(services, {from: 'Bilal', prayer: 'asr'});
    await Promise.all([syncCommunity(context), syncCommunity(context)]);
    expect(showFriendNotification).toHaveBeenCalledTimes(1);
  });

  test("the title is in the recipient's language, with the name isolated", async () => {
    context.stores.settings.changeSettings({language: 'ar'});
    sendTestMessage(services, {from: 'Bilal', prayer: 'asr'});
    await syncCommunity(context);
    expect(showFriendNotification.mock.lastCall[1].title).toBe(
      'من \u2068Bilal\u2069: حانت صلاة العصر',
    );
  });

  test("a nudge for a prayer that has not started gives the recipient's start time", async () => {
    sendTestMessage(services, {from: 'Bilal', prayer: 'maghrib'});
    await syncCommunity(context);
    expect(showFriendNotification.mock.lastCall[1].title).toBe(
      '\u2068Bilal\u2069: Maghrib begins at 16:12',
    );
  });

  test.each([
    ['a nudge for a past prayer', {prayer: 'dhuhr'}],
    ['an achievement', {achievement: {type: 'streak', value: 3}}],
  ])('%s raises none', async (_name, content) => {
    sendTestMessage(services, {from: 'Bilal', ...content});
    await syncCommunity(context);
    expect(showFriendNotification).not.toHaveBeenCalled();
  });
});

describe('streak', () => {
  test('a background sync publishes it', async () => {
    await syncInNewProcess();
    expect(getPublishedStreak()).toBe(12);
  });

  test('it is not published while a month of logs is unreadable', async () => {
    services.keyValueStorage.failReads(key => key === 'prayerLogs/2026-12');
    await syncInNewProcess();
    expect(services.communityApi.requests.getState()).toEqual(['listFriends', 'getInbox']);
  });

  test('once hidden, it stays off the server', async () => {
    await setStreakVisibility(context, false);
    await syncCommunity(context);
    expect(getPublishedStreak()).toBeNull();
  });
});

test('a day of syncs sends the same requests with and without a pause', async () => {
  const pausedContext = await createTestContext(MEMBER_SCENARIO);
  const pause = {
    id: 'pause',
    start: {date: '2027-01-09', prayer: 'asr'},
    end: null,
    mutesAlerts: true,
  };
  pausedContext.stores.tracking.updateData(tracking => ({...tracking, pauses: [pause]}));

  async function syncEveryQuarterHour(userContext) {
    userContext.stores.communityConnection.setState({timingJitter: 0.5});
    for (let elapsedMin = 0; elapsedMin < 24 * 60; elapsedMin += 15) {
      userContext.services.clock.setNow(new Date(Date.UTC(2027, 0, 9, 16, elapsedMin)));
      await syncInBackground(userContext);
    }
    return userContext.services.communityApi.requests.getState();
  }

  expect(await syncEveryQuarterHour(pausedContext)).toEqual(await syncEveryQuarterHour(context));
});

test('a slow response does not bring back a friend who was just removed', async () => {
  const {friends, inbox} = context.stores.community.getData().membership;
  let resolveInbox;
  jest
    .spyOn(services.communityApi, 'getInbox')
    .mockReturnValue(new Promise(resolve => (resolveInbox = resolve)));
  const sync = syncCommunity(context);
  await flushPromises();
  await removeFriend(context, friends[0].userId);
  resolveInbox(inbox);
  await sync;
  expect(context.stores.community.getData().membership.friends).toEqual(friends.slice(1));
});

test('a membership without a token expires', async () => {
  await services.secureStorage.deleteToken();
  await syncCommunity(context);
  expect(context.stores.community.getData()).toEqual({membership: null, isSessionExpired: true});
});
