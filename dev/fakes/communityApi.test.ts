import {shiftDate} from '../../src/domain/calendarDate';
import {createHttpCommunityApi} from '../../src/services/api/httpCommunityApi';
import {startFriendsServer} from '../testing/serverProcess';
import {createFakeCommunityApi} from './communityApi';

const TODAY = new Date().toISOString().slice(0, 10);
const ACHIEVEMENT = {type: 'streak', value: 7};

async function startFakeServer() {
  return {api: createFakeCommunityApi({getNow: () => new Date()})};
}

async function startRealServer() {
  const {url, stopServer} = await startFriendsServer();
  return {api: createHttpCommunityApi(url), stopServer};
}

function expectRefusal(request, code) {
  return expect(request).rejects.toMatchObject({code});
}

describe.each([
  ['the fake server', startFakeServer],
  ['the real server', startRealServer],
])('%s', (_name, startServer) => {
  let api, stopServer, sender, recipient, nonFriend;

  const createUser = displayName => api.createProfile({displayName});
  const listFriends = async user => (await api.listFriends(user.token)).friends;
  const sendMessage = fields => api.sendMessage(sender.token, {toId: recipient.userId, ...fields});
  const sendNudge = fields => sendMessage({kind: 'nudge', prayer: 'asr', date: TODAY, ...fields});
  const sendAchievement = fields =>
    sendMessage({kind: 'achievement', achievement: ACHIEVEMENT, ...fields});

  async function addNewFriends(user, friendCount) {
    const friends = [];
    while (friends.length < friendCount) {
      friends.push(await createUser('Friend'));
      await api.addFriend(user.token, friends.at(-1).inviteCode);
    }
    return friends;
  }

  beforeAll(async () => {
    ({api, stopServer} = await startServer());
  });

  afterAll(() => stopServer?.());

  beforeEach(async () => {
    [sender, recipient, nonFriend] = await Promise.all(
      ['Sender', 'Recipient', 'Non-friend'].map(createUser),
    );
    await api.addFriend(sender.token, recipient.inviteCode);
  });

  describe('profiles', () => {
    test('stores a trimmed name in any script', async () => {
      const {token, userId, inviteCode} = await createUser('  عبد الله ');
      expect(await api.getProfile(token)).toMatchObject({
        userId,
        inviteCode,
        displayName: 'عبد الله',
      });
    });

    test.each([
      ['A', 'INVALID_NAME_LENGTH'],
      ['A'.repeat(25), 'INVALID_NAME_LENGTH'],
      ['A\u200B', 'INVALID_NAME_LENGTH'],
      ['Al\u202Ei', 'INVALID_NAME_CHARACTERS'],
    ])('refuses the name %j with %s', (name, code) => expectRefusal(createUser(name), code));

    test('changes only the given fields', async () => {
      await api.updateProfile(sender.token, {streak: 4, pushToken: 'push'});
      expect(await api.updateProfile(sender.token, {streak: null})).toMatchObject({
        displayName: 'Sender',
        streak: null,
        pushToken: 'push',
      });
    });

    test('refuses a replaced invite code', async () => {
      await api.replaceInviteCode(sender.token);
      await expectRefusal(api.addFriend(nonFriend.token, sender.inviteCode), 'UNKNOWN_INVITE_CODE');
    });

    test("refuses a deleted profile's token", async () => {
      await api.deleteProfile(sender.token);
      await expectRefusal(api.getProfile(sender.token), 'UNAUTHORIZED');
    });

    test("removes a deleted profile from its friends' lists and inboxes", async () => {
      await sendNudge();
      await api.deleteProfile(sender.token);
      expect(await listFriends(recipient)).toEqual([]);
      expect(await api.getInbox(recipient.token)).toEqual({
        messages: [],
        unreadCount: 0,
        nextCursor: null,
      });
    });
  });

  describe('friends', () => {
    test('accepts a code in lower case with a dash', async () => {
      const inviteCode = sender.inviteCode.toLowerCase().replace(/^.{4}/, '$&-');
      expect(await api.addFriend(nonFriend.token, inviteCode)).toMatchObject({
        userId: sender.userId,
      });
    });

    test("refuses the caller's own code", () =>
      expectRefusal(api.addFriend(sender.token, sender.inviteCode), 'OWN_INVITE_CODE'));

    test('lists a friend once after a second add', async () => {
      await api.addFriend(recipient.token, sender.inviteCode);
      expect(await listFriends(sender)).toHaveLength(1);
    });

    test("lists a friend's streak and last achievement", async () => {
      await api.updateProfile(sender.token, {streak: 7});
      await sendAchievement({body: 'First'});
      await sendAchievement({body: 'Second'});
      expect(await listFriends(recipient)).toMatchObject([
        {streak: 7, lastAchievement: {body: 'Second', achievement: ACHIEVEMENT}},
      ]);
    });

    test('removes a friendship for both sides', async () => {
      await api.removeFriend(sender.token, recipient.userId);
      expect([await listFriends(sender), await listFriends(recipient)]).toEqual([[], []]);
    });

    test("refuses the caller's 201st friend", async () => {
      await addNewFriends(sender, 199);
      await expectRefusal(
        api.addFriend(sender.token, nonFriend.inviteCode),
        'FRIEND_LIMIT_REACHED',
      );
    });

    test("refuses the code owner's 201st friend", async () => {
      await addNewFriends(sender, 199);
      await expectRefusal(
        api.addFriend(nonFriend.token, sender.inviteCode),
        'OTHER_FRIEND_LIMIT_REACHED',
      );
    });
  });

  describe('messages', () => {
    test('delivers a nudge as unread', async () => {
      const message = await sendNudge();
      expect(await api.getInbox(recipient.token)).toEqual({
        messages: [message],
        unreadCount: 1,
        nextCursor: null,
      });
    });

    test('refuses a duplicate nudge after removing and re-adding the friend', async () => {
      await sendNudge();
      await api.removeFriend(sender.token, recipient.userId);
      await api.addFriend(sender.token, recipient.inviteCode);
      await expectRefusal(sendNudge(), 'ALREADY_NUDGED');
    });

    test.each([{prayer: 'isha'}, {date: shiftDate(TODAY, 1)}])(
      'accepts a second nudge with %j',
      async fields => {
        await sendNudge();
        expect(await sendNudge(fields)).toMatchObject(fields);
      },
    );

    test.each([
      ['PRAYER_REQUIRED', {prayer: null}],
      ['DATE_OUT_OF_RANGE', {date: shiftDate(TODAY, -2)}],
      ['MESSAGE_TOO_LONG', {body: 'x'.repeat(141)}],
      ['EMPTY_ACHIEVEMENT', {kind: 'achievement'}],
    ])('refuses invalid content with %s', (code, fields) => expectRefusal(sendNudge(fields), code));

    test('refuses a message to a user who is not a friend', () =>
      expectRefusal(sendNudge({toId: nonFriend.userId}), 'NOT_FRIENDS'));

    test('refuses the 11th achievement to one friend in a day', async () => {
      await Promise.all(Array.from({length: 10}, () => sendAchievement()));
      await expectRefusal(sendAchievement(), 'ACHIEVEMENT_LIMIT_REACHED');
    });

    test('lets the recipient mark a message read', async () => {
      await api.markMessageRead(recipient.token, (await sendNudge()).id);
      expect(await api.getInbox(recipient.token)).toMatchObject({
        messages: [{readAt: expect.any(String)}],
        unreadCount: 0,
      });
    });

    test('lets nobody else mark a message read', async () => {
      const {id} = await sendNudge();
      await expectRefusal(api.markMessageRead(sender.token, id), 'MESSAGE_NOT_FOUND');
    });

    test('pages the inbox, newest first', async () => {
      const expectedMessages = [];
      for (const {token} of await addNewFriends(recipient, 31)) {
        expectedMessages.unshift(
          await api.sendMessage(token, {toId: recipient.userId, kind: 'nudge', prayer: 'asr'}),
        );
      }
      const firstPage = await api.getInbox(recipient.token);
      const lastPage = await api.getInbox(recipient.token, firstPage.nextCursor);
      expect([...firstPage.messages, ...lastPage.messages]).toEqual(expectedMessages);
      expect(lastPage.nextCursor).toBeNull();
    });
  });
});
