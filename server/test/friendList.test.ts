import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {DAY_MS} from '../src/domain/time.js';
import {createAppWithFriends, START_TIME} from './support/app.js';

describe('GET /friends', () => {
  it("omits a friend's invite code and push token", async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await sender.updateProfile({pushToken: 'push-token', streak: 0});
    assert.deepEqual(await recipient.getFriends(), [
      {
        userId: sender.userId,
        displayName: 'Sender',
        streak: 0,
        lastAchievement: null,
      },
    ]);
  });

  it('escapes quotes and backslashes in a name', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await sender.updateProfile({displayName: '"}\\ نور'});
    assert.equal((await recipient.getFriends())[0]?.displayName, '"}\\ نور');
  });

  it('shows a streak until two days after its last refresh', async context => {
    const {sender, recipient, advanceClock} = await createAppWithFriends(context);
    await sender.updateProfile({streak: 7});
    advanceClock(2 * DAY_MS - 1);
    assert.equal((await recipient.getFriends())[0]?.streak, 7);
    advanceClock(1);
    assert.equal((await recipient.getFriends())[0]?.streak, null);
  });

  it('counts an unchanged streak as a refresh', async context => {
    const {sender, recipient, advanceClock} = await createAppWithFriends(context);
    await sender.updateProfile({streak: 7});
    advanceClock(3 * DAY_MS);
    await sender.updateProfile({streak: 7});
    assert.equal((await recipient.getFriends())[0]?.streak, 7);
  });

  it('does not count a rename as a streak refresh', async context => {
    const {sender, recipient, advanceClock} = await createAppWithFriends(context);
    await sender.updateProfile({streak: 7});
    advanceClock(3 * DAY_MS);
    await sender.updateProfile({displayName: 'Renamed'});
    assert.equal((await recipient.getFriends())[0]?.streak, null);
  });

  it('does not show a hidden streak', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await sender.updateProfile({streak: 7});
    await sender.updateProfile({streak: null});
    assert.equal((await recipient.getFriends())[0]?.streak, null);
  });

  it('shows the last achievement that the friend sent to the caller', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    const latest = {body: '10 lessons', achievement: {type: 'lessons', value: 10}};
    await sender.sendAchievement(recipient);
    await sender.sendAchievement(recipient, latest);
    await sender.sendNudge(recipient);
    const [friend] = await recipient.getFriends();
    assert.deepEqual(friend?.lastAchievement, {...latest, createdAt: START_TIME});
  });

  it('shows an achievement that has only a body', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await sender.sendAchievement(recipient, {body: '[1]'});
    const [friend] = await recipient.getFriends();
    assert.deepEqual(friend?.lastAchievement, {
      body: '[1]',
      achievement: null,
      createdAt: START_TIME,
    });
  });

  it('does not show an achievement sent to someone else', async context => {
    const {sender, recipient, createUser} = await createAppWithFriends(context);
    const user = await createUser();
    await user.addFriend(sender);
    await sender.sendAchievement(recipient);
    assert.equal((await user.getFriends())[0]?.lastAchievement, null);
  });
});
