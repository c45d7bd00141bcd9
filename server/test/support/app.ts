import assert from 'node:assert/strict';
import type {TestContext} from 'node:test';
import {buildApp} from '../../src/app.js';
import {loadConfig} from '../../src/config.js';
import {createClient} from './client.js';

export const START_TIME = '2027-03-10T12:00:00.000Z';

/** Builds the app on an in-memory database, with Date.now frozen at START_TIME. */
export async function createTestApp(context: TestContext, environment = {}) {
  let nowMs = Date.parse(START_TIME);
  context.mock.method(Date, 'now', () => nowMs);

  const logLines: string[] = [];
  const config = loadConfig({
    DATABASE_PATH: ':memory:',
    PROFILE_RATE_LIMIT_PER_HOUR: '1000',
    ...environment,
  });
  const app = await buildApp(config, {logger: {stream: {write: line => logLines.push(line)}}});
  context.after(() => app.close());
  await app.ready();

  function postProfile(body: object) {
    return app.inject({method: 'POST', url: '/profiles', body});
  }

  async function createUser(displayName = 'User', fields = {}) {
    const response = await postProfile({displayName, ...fields});
    assert.equal(response.statusCode, 201, response.body);
    return createClient(app, response.json());
  }

  async function createFriends(user: {inviteCode: string}, friendCount: number) {
    const friends = await Promise.all(Array.from({length: friendCount}, () => createUser()));
    for (const friend of friends) {
      assert.equal((await friend.addFriend(user)).statusCode, 201);
    }
    return friends;
  }

  function advanceClock(durationMs: number) {
    nowMs += durationMs;
  }

  return {app, logLines, postProfile, createUser, createFriends, advanceClock};
}

export async function createAppWithFriends(context: TestContext, environment = {}) {
  const testApp = await createTestApp(context, environment);
  const sender = await testApp.createUser('Sender');
  const recipient = await testApp.createUser('Recipient');
  await sender.addFriend(recipient);
  return {...testApp, sender, recipient};
}
