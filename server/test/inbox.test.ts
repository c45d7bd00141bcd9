import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, it, type TestContext} from 'node:test';
import {MINUTE_MS} from '../src/domain/time.js';
import type {InboxPage} from '../src/schemas/messages.js';
import {createAppWithFriends, START_TIME} from './support/app.js';
import {assertError} from './support/client.js';

async function createAppWithMessages(context: TestContext) {
  const testApp = await createAppWithFriends(context);
  const {sender, recipient} = testApp;
  const firstMessage = (await sender.sendNudge(recipient, {body: 'first'})).json();
  await sender.sendAchievement(recipient, {body: 'second'});
  await sender.sendAchievement(recipient, {body: 'third'});
  return {...testApp, firstMessage};
}

function getBodies(page: InboxPage) {
  return page.messages.map(message => message.body);
}

const EMPTY_PAGE = {messages: [], unreadCount: 0, nextCursor: null};

describe('GET /inbox', () => {
  it('returns a message as it was stored', async context => {
    const {recipient, firstMessage} = await createAppWithMessages(context);
    assert.deepEqual((await recipient.getInbox()).messages.at(-1), firstMessage);
  });

  it('returns no message addressed to someone else', async context => {
    const {sender, createUser} = await createAppWithMessages(context);
    const user = await createUser();
    await user.addFriend(sender);
    assert.deepEqual(await user.getInbox(), EMPTY_PAGE);
    assert.deepEqual(await sender.getInbox(), EMPTY_PAGE);
  });

  it("shows the sender's current name", async context => {
    const {sender, recipient} = await createAppWithMessages(context);
    await sender.updateProfile({displayName: 'Renamed'});
    assert.equal((await recipient.getInbox()).messages[0]?.fromDisplayName, 'Renamed');
  });

  it('hides the messages of a removed friend', async context => {
    const {sender, recipient} = await createAppWithMessages(context);
    await recipient.removeFriend(sender);
    assert.deepEqual(await recipient.getInbox(), EMPTY_PAGE);
  });

  it('returns the newest messages up to limit', async context => {
    const {recipient} = await createAppWithMessages(context);
    assert.deepEqual(getBodies(await recipient.getInbox('limit=2')), ['third', 'second']);
  });

  it('continues at the cursor after a new message arrives', async context => {
    const {sender, recipient} = await createAppWithMessages(context);
    const {nextCursor} = await recipient.getInbox('limit=2');
    await sender.sendAchievement(recipient, {body: 'fourth'});
    assert.deepEqual(getBodies(await recipient.getInbox(`cursor=${nextCursor}`)), ['first']);
  });

  it('returns no cursor for a last page that is exactly full', async context => {
    const {recipient} = await createAppWithMessages(context);
    assert.equal((await recipient.getInbox('limit=3')).nextCursor, null);
  });

  it('returns 30 messages by default', async context => {
    const {recipient, createFriends} = await createAppWithFriends(context);
    const friends = await createFriends(recipient, 31);
    await Promise.all(friends.map(friend => friend.sendNudge(recipient)));
    assert.equal((await recipient.getInbox()).messages.length, 30);
  });

  it('counts the unread messages of all pages', async context => {
    const {recipient} = await createAppWithMessages(context);
    assert.equal((await recipient.getInbox('limit=1')).unreadCount, 3);
  });

  for (const query of ['limit=0', 'limit=101', 'limit=many', 'cursor=abc']) {
    it(`refuses ${query}`, async context => {
      const {recipient} = await createAppWithFriends(context);
      assertError(await recipient.sendRequest('GET', `/inbox?${query}`), 400, 'INVALID_REQUEST');
    });
  }
});

describe('POST /messages/:id/read', () => {
  it('marks only that message', async context => {
    const {recipient, firstMessage} = await createAppWithMessages(context);
    assert.equal((await recipient.markRead(firstMessage.id)).statusCode, 204);
    assert.equal((await recipient.getInbox()).unreadCount, 2);
  });

  it('keeps the time of the first read', async context => {
    const {recipient, firstMessage, advanceClock} = await createAppWithMessages(context);
    await recipient.markRead(firstMessage.id);
    advanceClock(MINUTE_MS);
    assert.equal((await recipient.markRead(firstMessage.id)).statusCode, 204);
    assert.equal((await recipient.getInbox()).messages.at(-1)?.readAt, START_TIME);
  });

  it('refuses a caller who is not the recipient', async context => {
    const {sender, recipient, firstMessage} = await createAppWithMessages(context);
    assertError(await sender.markRead(firstMessage.id), 404, 'MESSAGE_NOT_FOUND');
    assert.equal((await recipient.getInbox()).unreadCount, 3);
  });

  it('refuses an unknown id', async context => {
    const {recipient} = await createAppWithFriends(context);
    assertError(await recipient.markRead(randomUUID()), 404, 'MESSAGE_NOT_FOUND');
  });
});
