import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createAppWithFriends, createTestApp, START_TIME} from './support/app.js';
import {assertError} from './support/client.js';

describe('POST /profiles', () => {
  it('returns a userId, an inviteCode and a token', async context => {
    const {postProfile} = await createTestApp(context);
    const response = await postProfile({displayName: 'User'});
    assert.equal(response.statusCode, 201);
    assert.deepEqual(Object.keys(response.json()), ['userId', 'inviteCode', 'token']);
  });

  it('stores a trimmed name, a hidden streak and no push token by default', async context => {
    const {createUser} = await createTestApp(context);
    const user = await createUser('  User ');
    assert.deepEqual(await user.getProfile(), {
      userId: user.userId,
      displayName: 'User',
      inviteCode: user.inviteCode,
      streak: null,
      pushToken: null,
      createdAt: START_TIME,
    });
  });

  it('stores the optional streak and pushToken', async context => {
    const {createUser} = await createTestApp(context);
    const user = await createUser('User', {streak: 0, pushToken: 'push-token'});
    const {streak, pushToken} = await user.getProfile();
    assert.deepEqual({streak, pushToken}, {streak: 0, pushToken: 'push-token'});
  });

  it('refuses an invalid name', async context => {
    const {postProfile} = await createTestApp(context);
    assertError(await postProfile({displayName: 'A'}), 400, 'INVALID_NAME_LENGTH');
  });

  it('keeps SQL and markup in a name as text', async context => {
    const {createUser} = await createTestApp(context);
    const displayName = `'); DROP TABLE x;--<b>"`;
    const user = await createUser(displayName);
    assert.equal((await user.getProfile()).displayName, displayName);
  });
});

describe('PATCH /profiles/me', () => {
  for (const changes of [
    {},
    {displayName: 'Renamed'},
    {streak: 4},
    {streak: null},
    {pushToken: 'new'},
    {pushToken: null},
  ]) {
    it(`applies ${JSON.stringify(changes)} and keeps the other fields`, async context => {
      const {createUser} = await createTestApp(context);
      const user = await createUser('User', {streak: 3, pushToken: 'old'});
      const expected = {...(await user.getProfile()), ...changes};
      assert.deepEqual((await user.updateProfile(changes)).json(), expected);
      assert.deepEqual(await user.getProfile(), expected);
    });
  }

  for (const streak of [-1, 1.5, 100_001, '3', true]) {
    it(`refuses the streak ${JSON.stringify(streak)}`, async context => {
      const {sender} = await createAppWithFriends(context);
      assertError(await sender.updateProfile({streak}), 400, 'INVALID_REQUEST');
    });
  }

  it('changes nothing when the name is invalid', async context => {
    const {sender} = await createAppWithFriends(context);
    const response = await sender.updateProfile({displayName: 'a\u202Eb', streak: 5});
    assertError(response, 400, 'INVALID_NAME_CHARACTERS');
    assert.equal((await sender.getProfile()).streak, null);
  });

  it('ignores fields that are not editable', async context => {
    const {sender} = await createAppWithFriends(context);
    const response = await sender.updateProfile({inviteCode: 'AAAAAAAA'});
    assert.equal(response.json().inviteCode, sender.inviteCode);
  });
});

describe('POST /profiles/me/invite-code', () => {
  it('prevents a removed friend from returning with the old code', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await recipient.removeFriend(sender);
    await recipient.sendRequest('POST', '/profiles/me/invite-code');
    assertError(await sender.addFriend(recipient), 400, 'UNKNOWN_INVITE_CODE');
  });

  it('returns a code that others can add', async context => {
    const {sender, createUser} = await createAppWithFriends(context);
    const profile = (await sender.sendRequest('POST', '/profiles/me/invite-code')).json();
    const user = await createUser();
    assert.equal((await user.addFriend(profile)).json().userId, sender.userId);
  });

  it('keeps existing friendships', async context => {
    const {sender} = await createAppWithFriends(context);
    await sender.sendRequest('POST', '/profiles/me/invite-code');
    assert.equal((await sender.getFriends()).length, 1);
  });
});
