import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, it, type TestContext} from 'node:test';
import Sqlite from 'better-sqlite3';
import {createTestApp} from './support/app.js';
import {assertError, createClient} from './support/client.js';
import {createDatabasePath} from './support/files.js';

const FIRST_USER_ID = '00000000-0000-4000-8000-000000000001';
const SECOND_USER_ID = '00000000-0000-4000-8000-000000000002';
const THIRD_USER_ID = '00000000-0000-4000-8000-000000000003';
const SHARED_ACHIEVEMENT = {
  body: 'A 40-day streak',
  achievement: {type: 'streak', value: 40},
  createdAt: '2027-03-09T20:00:00.000Z',
};

async function openFixtureAsFirstUser(context: TestContext) {
  const databasePath = createDatabasePath();
  const sql = readFileSync(new URL('fixtures/database-v1.sql', import.meta.url), 'utf8');
  new Sqlite(databasePath).exec(sql).close();
  const {app} = await createTestApp(context, {DATABASE_PATH: databasePath});
  return createClient(app, {
    userId: FIRST_USER_ID,
    inviteCode: 'K7MD4XQ2',
    token: 'fixture-token-1',
  });
}

describe('a version-1 database', () => {
  it('keeps its profiles and their tokens', async context => {
    const user = await openFixtureAsFirstUser(context);
    assert.deepEqual(await user.getProfile(), {
      userId: FIRST_USER_ID,
      displayName: 'First user',
      inviteCode: 'K7MD4XQ2',
      streak: 12,
      pushToken: 'push-token',
      createdAt: '2027-03-01T09:00:00.000Z',
    });
  });

  it('keeps its friendships', async context => {
    const user = await openFixtureAsFirstUser(context);
    assert.deepEqual(await user.getFriends(), [
      {
        userId: SECOND_USER_ID,
        displayName: 'المستخدم الثاني',
        streak: 40,
        lastAchievement: SHARED_ACHIEVEMENT,
      },
      {
        userId: THIRD_USER_ID,
        displayName: 'Third user',
        streak: null,
        lastAchievement: null,
      },
    ]);
  });

  it('keeps its messages', async context => {
    const user = await openFixtureAsFirstUser(context);
    assert.deepEqual((await user.getInbox()).messages, [
      {
        id: '00000000-0000-4000-9000-000000000002',
        fromId: THIRD_USER_ID,
        fromDisplayName: 'Third user',
        toId: FIRST_USER_ID,
        kind: 'nudge',
        prayer: 'fajr',
        date: '2027-03-10',
        body: 'Time for Fajr',
        achievement: null,
        createdAt: '2027-03-10T05:00:00.000Z',
        readAt: null,
      },
      {
        id: '00000000-0000-4000-9000-000000000001',
        fromId: SECOND_USER_ID,
        fromDisplayName: 'المستخدم الثاني',
        toId: FIRST_USER_ID,
        kind: 'achievement',
        prayer: null,
        date: null,
        ...SHARED_ACHIEVEMENT,
        readAt: '2027-03-09T21:00:00.000Z',
      },
    ]);
  });

  it('refuses a duplicate of a stored nudge', async context => {
    const user = await openFixtureAsFirstUser(context);
    const response = await user.sendNudge({userId: SECOND_USER_ID}, {prayer: 'fajr'});
    assertError(response, 409, 'ALREADY_NUDGED');
  });
});
