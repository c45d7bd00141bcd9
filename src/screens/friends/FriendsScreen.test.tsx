import {act, fireEvent, screen} from '@testing-library/react-native';
import {FRIEND_SCENARIOS} from '../../../dev/scenarios/friendScenarios';
import {
  createFriendProfile,
  getIdentity,
  MEMBER_NAME,
  sendTestMessage,
} from '../../../dev/scenarios/testIdentities';
import {pressButtons} from '../../../dev/testing/pressButtons';
import {advanceTimers, pressControl, renderApp, restartApp} from '../../../dev/testing/renderApp';

const SHORTLY_AFTER_MAGHRIB = '2027-01-09T16:15:00Z';

let services;

const getRemoteProfile = () => getIdentity(services, MEMBER_NAME).caller.profile;
const listRequests = () => services.communityApi.requests.getState();

async function openFriends(scenarioName = 'friends') {
  ({services} = await renderApp(FRIEND_SCENARIOS[scenarioName]));
  await pressControl('tab', /^Friends/);
  await advanceTimers(10);
}

function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('before joining', () => {
  test.each(['friends-join', 'friends-resume'])('the app makes no request in %s', async name => {
    await openFriends(name);
    act(() => services.appLifecycle.setActive(false));
    act(() => services.appLifecycle.setActive(true));
    services.pushGateway.emitMessage();
    await advanceTimers(60_000);
    expect(listRequests()).toEqual([]);
  });

  test('joining leads to the invite code', async () => {
    await openFriends('friends-join');
    enterText('Display name', MEMBER_NAME);
    await pressButtons('Join community');
    expect(screen.getByText('K7MD 4XQ2')).toBeOnTheScreen();
  });

  test('an earlier profile can be resumed', async () => {
    await openFriends('friends-resume');
    await pressButtons('Resume my profile');
    expect(screen.getByText('Friends · 5')).toBeOnTheScreen();
  });

  test('an earlier profile can be deleted', async () => {
    await openFriends('friends-resume');
    await pressButtons('Delete that profile', 'Delete my profile');
    expect(screen.getByText('Join community')).toBeOnTheScreen();
  });
});

describe('friends', () => {
  test('the invite code can be copied', async () => {
    await openFriends();
    await pressButtons('Copy invite code');
    expect(services.clipboard.copiedTexts.getState()).toEqual(['K7MD4XQ2']);
  });

  test.each([
    ['K7MD', /has 8 Latin letters/],
    ['k7md-4xq2', /your own code/],
    ['AAAA AAAA', /Nobody has this code/],
  ])('adding %j shows its own refusal', async (code, expectedText) => {
    await openFriends();
    await pressButtons('Add friend');
    enterText('Invite code', code);
    await pressButtons('Add');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each(['Remove only', 'Remove and get a new code'])(
    '"%s" removes the friend',
    async label => {
      await openFriends();
      await pressButtons(/^Idris/, 'Remove friend', label);
      expect(screen.getByText('Friends · 4')).toBeOnTheScreen();
    },
  );

  test('"Remove only" keeps the invite code', async () => {
    await openFriends();
    await pressButtons(/^Idris/, 'Remove friend', 'Remove only');
    expect(screen.getByText('K7MD 4XQ2')).toBeOnTheScreen();
  });

  test('"Remove and get a new code" replaces the invite code', async () => {
    await openFriends();
    await pressButtons(/^Idris/, 'Remove friend', 'Remove and get a new code');
    expect(screen.queryByText('K7MD 4XQ2')).toBeNull();
  });

  test('a nudge is preset to the current prayer', async () => {
    await openFriends();
    await pressButtons('Nudge Bilal', 'Send nudge');
    expect(services.communityApi.database.messages.at(-1)).toMatchObject({
      prayer: 'asr',
      date: '2027-01-09',
    });
  });

  test('a sent nudge shows its time', async () => {
    await openFriends();
    await pressButtons('Nudge Bilal', 'Send nudge');
    expect(screen.getByLabelText('Nudged Bilal at 15:19')).toBeOnTheScreen();
  });
});

describe('inbox', () => {
  test('opening it clears the badge on the tab', async () => {
    await openFriends();
    expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName('Friends, 2');
    await pressControl('radio', /^Inbox/);
    expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName('Friends');
  });

  test('earlier pages load on request', async () => {
    await openFriends('friends-empty');
    for (let index = 0; index < 31; index += 1) {
      createFriendProfile(services, `Friend ${index}`);
      sendTestMessage(services, {from: `Friend ${index}`, prayer: 'fajr'});
    }
    services.pushGateway.emitMessage();
    await advanceTimers();
    await pressControl('radio', /^Inbox/);
    expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName('Friends, 1');
    await pressButtons('Show earlier messages');
    expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName('Friends');
    expect(screen.queryByText('Show earlier messages')).toBeNull();
  });

  test('"Prayed" logs the prayer without a request', async () => {
    await openFriends();
    const earlierRequests = listRequests();
    await pressButtons('Prayed');
    await pressControl('tab', 'Today');
    expect(screen.getByRole('checkbox', {name: /Asr/})).toBeChecked();
    expect(listRequests()).toEqual(earlierRequests);
  });
});

test('opening the app from an alert sends nothing, even if the inbox was left open', async () => {
  await openFriends();
  await pressControl('radio', /^Inbox/);
  await pressButtons('My profile');
  act(() => services.appLifecycle.setActive(false));
  const earlierRequests = listRequests();

  services.clock.setNow(SHORTLY_AFTER_MAGHRIB);
  act(() => services.appLifecycle.setActive(true));
  act(() => services.deepLinks.openUrl('awwab://today'));
  await advanceTimers(1000);
  expect(listRequests()).toEqual(earlierRequests);
});

describe('"Send to my friends"', () => {
  test.each([
    ['friends', /^Sent to your friends/],
    ['friends-join', /^Join the community to send/],
    ['friends-empty', /^Add a friend first/],
    ['friends-offline', /Reconnect to send/],
  ])('in %s answers %s', async (scenarioName, expectedText) => {
    await renderApp(FRIEND_SCENARIOS[scenarioName]);
    await pressControl('tab', 'Tracker');
    await pressButtons('Share', 'Send to my friends');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('connection', () => {
  test('the cached list shows after a restart with the server unreachable', async () => {
    await openFriends();
    services.communityApi.setAvailability('unreachable');
    await restartApp(services);
    await pressControl('tab', /^Friends/);
    expect(screen.getByText('Reconnect to send')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bilal, 12 days, Finished 10 lessons')).toBeOnTheScreen();
  });

  test('a nudge refused while offline is not sent after reconnecting', async () => {
    await openFriends();
    await pressButtons('Nudge Bilal');
    act(() => services.networkMonitor.setOnline(false));
    await pressButtons('Send nudge');
    act(() => services.networkMonitor.setOnline(true));
    await advanceTimers(60_000);
    expect(screen.getByText(/couldn’t be reached/)).toBeOnTheScreen();
    expect(listRequests()).not.toContain('sendMessage');
  });

  test('a 401 leads back to Join with an explanation', async () => {
    await openFriends('friends-expired');
    expect(screen.getByText('Your profile is no longer available')).toBeOnTheScreen();
    expect(screen.getByText('Join community')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  test('a new name reaches the server', async () => {
    await openFriends();
    const {userId} = getRemoteProfile();
    await pressButtons('My profile', 'Change name');
    enterText('Display name', 'أمينة');
    await pressButtons('Save');
    expect(getIdentity(services, 'أمينة').caller.profile.userId).toBe(userId);
  });

  test('hiding the streak removes it from the server', async () => {
    await openFriends();
    await pressButtons('My profile');
    await pressControl('switch', /Show my streak/);
    expect(getRemoteProfile().streak).toBeNull();
  });

  test('leaving returns to Join', async () => {
    await openFriends();
    await pressButtons('My profile', /^Leave/, 'Delete my profile');
    expect(screen.getByText('Join community')).toBeOnTheScreen();
  });

  test('an unconfirmed Leave says that the profile is kept', async () => {
    await openFriends('friends-unreachable');
    await pressButtons('My profile', /^Leave/, 'Delete my profile');
    expect(screen.getByText(/your profile is kept/)).toBeOnTheScreen();
  });
});
