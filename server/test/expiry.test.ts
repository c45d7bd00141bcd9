import assert from 'node:assert/strict';
import {describe, it, type TestContext} from 'node:test';
import {openDatabase} from '../src/database/open.js';
import {purgeExpiredRows} from '../src/database/purge.js';
import {DAY_MS, HOUR_MS} from '../src/domain/time.js';
import {createAppWithFriends} from './support/app.js';
import {createDatabasePath, readAllRows} from './support/files.js';
import {waitUntil} from './support/waitUntil.js';

async function createAppWithMessage(context: TestContext) {
  const databasePath = createDatabasePath();
  const testApp = await createAppWithFriends(context, {DATABASE_PATH: databasePath});
  await testApp.sender.sendNudge(testApp.recipient);

  /** Advances the clock, purges, and returns the remaining rows. */
  async function purgeAfter(durationMs: number) {
    testApp.advanceClock(durationMs);
    const database = openDatabase(databasePath);
    await purgeExpiredRows(database, Date.now());
    database.close();
    return readAllRows(databasePath);
  }

  return {...testApp, purgeAfter};
}

describe('expiry', () => {
  it('deletes a message after 90 days', async context => {
    const {purgeAfter} = await createAppWithMessage(context);
    assert.equal((await purgeAfter(90 * DAY_MS - 1)).messages?.length, 1);
    assert.deepEqual((await purgeAfter(1)).messages, []);
  });

  it('covers more inboxes than one batch', async context => {
    const {sender, createFriends, purgeAfter} = await createAppWithMessage(context);
    const friends = await createFriends(sender, 99);
    await Promise.all(friends.map(friend => sender.sendNudge(friend)));
    assert.deepEqual((await purgeAfter(90 * DAY_MS)).messages, []);
  });

  it('deletes profiles and their friendships after two unused years', async context => {
    const {purgeAfter} = await createAppWithMessage(context);
    assert.equal((await purgeAfter(730 * DAY_MS)).profiles?.length, 2);
    assert.deepEqual(await purgeAfter(DAY_MS), {profiles: [], friendships: [], messages: []});
  });

  it('counts any authenticated request as use', async context => {
    const {sender, advanceClock, purgeAfter} = await createAppWithMessage(context);
    advanceClock(DAY_MS);
    await sender.getInbox();
    assert.equal((await purgeAfter(730 * DAY_MS)).profiles?.length, 1);
    assert.equal((await sender.getProfile()).userId, sender.userId);
  });

  it('runs hourly', async context => {
    context.mock.timers.enable({apis: ['setInterval']});
    const {recipient, advanceClock} = await createAppWithMessage(context);
    advanceClock(90 * DAY_MS);
    context.mock.timers.tick(HOUR_MS);
    await waitUntil(async () => (await recipient.getInbox()).messages.length === 0);
  });
});
