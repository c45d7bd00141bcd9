import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {DAY_MS, MINUTE_MS} from '../src/domain/time.js';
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
        recentNudges: [],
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

  it("lists the caller's nudges with their prayer, date and time", async context => {
    const {sender, recipient, advanceClock} = await createAppWithFriends(context);
    await sender.sendNudge(recipient, {prayer: 'dhuhr'});
    advanceClock(MINUTE_MS + 7);
    await sender.sendNudge(recipient, {prayer: 'isha'});
    assert.deepEqual((await sender.getFriends())[0]?.recentNudges, [
      {prayer: 'dhuhr', date: '2027-03-10', createdAt: START_TIME},
      {prayer: 'isha', date: '2027-03-10', createdAt: '2027-03-10T12:01:00.007Z'},
    ]);
  });

  it('does not list nudges that the caller received', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await sender.sendNudge(recipient);
    assert.deepEqual((await recipient.getFriends())[0]?.recentNudges, []);
  });

  it('lists a nudge until its date is two days old', async context => {
    const {sender, recipient, advanceClock} = await createAppWithFriends(context);
    await sender.sendNudge(recipient);
    advanceClock(DAY_MS);
    assert.equal((await sender.getFriends())[0]?.recentNudges.length, 1);
    advanceClock(DAY_MS);
    assert.equal((await sender.getFriends())[0]?.recentNudges.length, 0);
  });
});
