import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, it, type TestContext} from 'node:test';
import {DAY_MS} from '../src/domain/time.js';
import {createAppWithFriends} from './support/app.js';
import {assertError} from './support/client.js';

const ACHIEVEMENT_TYPES = ['streak', 'onTimeRate', 'lessons', 'ramadanChallenges'];

async function createAppAtAchievementLimit(context: TestContext) {
  const testApp = await createAppWithFriends(context);
  for (let index = 0; index < 10; index++) {
    assert.equal((await testApp.sender.sendAchievement(testApp.recipient)).statusCode, 201);
  }
  return testApp;
}

describe('POST /messages', () => {
  it('refuses a recipient who is not a friend', async context => {
    const {sender, createUser} = await createAppWithFriends(context);
    assertError(await sender.sendNudge(await createUser()), 403, 'NOT_FRIENDS');
  });

  it('does not reveal that a recipient does not exist', async context => {
    const {sender} = await createAppWithFriends(context);
    assertError(await sender.sendNudge({userId: randomUUID()}), 403, 'NOT_FRIENDS');
  });

  it('refuses the caller as recipient', async context => {
    const {sender} = await createAppWithFriends(context);
    assertError(await sender.sendNudge(sender), 403, 'NOT_FRIENDS');
  });

  it('refuses a sender whom the recipient has removed', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await recipient.removeFriend(sender);
    assertError(await sender.sendAchievement(recipient), 403, 'NOT_FRIENDS');
  });

  it('accepts toId in upper case', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    const response = await sender.sendNudge({userId: recipient.userId.toUpperCase()});
    assert.equal(response.json().toId, recipient.userId);
  });

  it('limits body to 140 code points', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    const body = '\u{1F319}'.repeat(140);
    assertError(await sender.sendNudge(recipient, {body: `${body}!`}), 400, 'MESSAGE_TOO_LONG');
    assert.equal((await sender.sendNudge(recipient, {body})).json().body, body);
  });

  it('replaces a lone surrogate in body with one replacement character', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    assert.equal((await sender.sendNudge(recipient, {body: 'a\uD83C'})).json().body, 'a\uFFFD');
  });
});

describe('POST /messages with an achievement', () => {
  for (const type of ACHIEVEMENT_TYPES) {
    it(`delivers the type ${type} with its value`, async context => {
      const {sender, recipient} = await createAppWithFriends(context);
      await sender.sendAchievement(recipient, {achievement: {type, value: 7}});
      assert.deepEqual((await recipient.getInbox()).messages[0]?.achievement, {type, value: 7});
    });
  }

  it('refuses an unknown type', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    const achievement = {type: 'steps', value: 7};
    assertError(await sender.sendAchievement(recipient, {achievement}), 400, 'INVALID_REQUEST');
  });

  it('requires a body or an achievement', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    assertError(await sender.sendAchievement(recipient, {body: ' '}), 400, 'EMPTY_ACHIEVEMENT');
  });

  it('refuses an 11th to the same friend for 24 hours', async context => {
    const {sender, recipient, advanceClock} = await createAppAtAchievementLimit(context);
    advanceClock(DAY_MS - 1);
    assertError(await sender.sendAchievement(recipient), 429, 'ACHIEVEMENT_LIMIT_REACHED');
    advanceClock(1);
    assert.equal((await sender.sendAchievement(recipient)).statusCode, 201);
  });

  it('keeps the limit after removing and re-adding the friend', async context => {
    const {sender, recipient} = await createAppAtAchievementLimit(context);
    await sender.removeFriend(recipient);
    await sender.addFriend(recipient);
    assertError(await sender.sendAchievement(recipient), 429, 'ACHIEVEMENT_LIMIT_REACHED');
  });

  it('does not apply the limit to nudges', async context => {
    const {sender, recipient} = await createAppAtAchievementLimit(context);
    assert.equal((await sender.sendNudge(recipient)).statusCode, 201);
  });

  it('accepts one to each of 200 friends at once', async context => {
    const {sender, recipient, createFriends} = await createAppWithFriends(context);
    const friends = [recipient, ...(await createFriends(sender, 199))];
    const responses = await Promise.all(friends.map(friend => sender.sendAchievement(friend)));
    assert.equal(responses.filter(response => response.statusCode === 201).length, 200);
  });
});
