import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createAppWithFriends} from './support/app.js';
import {assertError} from './support/client.js';

describe('POST /friends', () => {
  it('returns the new friend with status 201', async context => {
    const {sender, createUser} = await createAppWithFriends(context);
    const user = await createUser('User', {streak: 4});
    const response = await sender.addFriend(user);
    assert.equal(response.statusCode, 201);
    assert.deepEqual(response.json(), {
      userId: user.userId,
      displayName: 'User',
      streak: 4,
      lastAchievement: null,
    });
  });

  it('creates the friendship for both sides', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    assert.equal((await sender.getFriends())[0]?.userId, recipient.userId);
    assert.equal((await recipient.getFriends())[0]?.userId, sender.userId);
  });

  it('accepts a code in lower case with a dash and spaces', async context => {
    const {sender, createUser} = await createAppWithFriends(context);
    const {inviteCode} = await createUser();
    const typedCode = ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)} `.toLowerCase();
    assert.equal((await sender.addFriend({inviteCode: typedCode})).statusCode, 201);
  });

  it('changes nothing for an existing friend', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    const expected = await recipient.getFriends();
    assert.equal((await recipient.addFriend(sender)).statusCode, 200);
    assert.deepEqual(await recipient.getFriends(), expected);
  });

  it("refuses the caller's own code", async context => {
    const {sender} = await createAppWithFriends(context);
    assertError(await sender.addFriend(sender), 400, 'OWN_INVITE_CODE');
  });

  it('refuses an unknown code', async context => {
    const {sender} = await createAppWithFriends(context);
    assertError(await sender.addFriend({inviteCode: '00000000'}), 400, 'UNKNOWN_INVITE_CODE');
  });

  it("refuses the caller's 201st friend", async context => {
    const {sender, createUser, createFriends} = await createAppWithFriends(context);
    await createFriends(sender, 198);
    assert.equal((await sender.addFriend(await createUser())).statusCode, 201);
    assertError(await sender.addFriend(await createUser()), 422, 'FRIEND_LIMIT_REACHED');
  });

  it("refuses the code owner's 201st friend", async context => {
    const {sender, createUser, createFriends} = await createAppWithFriends(context);
    await createFriends(sender, 199);
    const user = await createUser();
    assertError(await user.addFriend(sender), 422, 'OTHER_FRIEND_LIMIT_REACHED');
  });

  it('accepts an existing friend at the limit', async context => {
    const {sender, recipient, createFriends} = await createAppWithFriends(context);
    await createFriends(sender, 199);
    assert.equal((await sender.addFriend(recipient)).statusCode, 200);
  });
});

describe('DELETE /friends/:id', () => {
  it('deletes the friendship for both sides', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    assert.equal((await recipient.removeFriend(sender)).statusCode, 204);
    assert.deepEqual(await sender.getFriends(), []);
    assert.deepEqual(await recipient.getFriends(), []);
  });

  it('keeps the other friendships of both sides', async context => {
    const {sender, recipient, createUser} = await createAppWithFriends(context);
    const user = await createUser();
    await user.addFriend(sender);
    await user.addFriend(recipient);
    await sender.removeFriend(recipient);
    assert.equal((await user.getFriends()).length, 2);
  });

  it('succeeds when the other side has already removed the caller', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await recipient.removeFriend(sender);
    assert.equal((await sender.removeFriend(recipient)).statusCode, 204);
  });

  it('refuses an id that is not a UUID', async context => {
    const {sender} = await createAppWithFriends(context);
    assertError(await sender.removeFriend({userId: '1'}), 400, 'INVALID_REQUEST');
  });
});
