import assert from 'node:assert/strict';
import {describe, it, type TestContext} from 'node:test';
import Sqlite from 'better-sqlite3';
import {DAY_MS} from '../src/domain/time.js';
import {createAppWithFriends, createTestApp} from './support/app.js';
import {assertError} from './support/client.js';
import {createDatabasePath, isTextOnDisk, readAllRows} from './support/files.js';
import {waitUntil} from './support/waitUntil.js';

describe('DELETE /profiles/me', () => {
  it('invalidates the token', async context => {
    const {sender} = await createAppWithFriends(context);
    assert.equal((await sender.deleteProfile()).statusCode, 204);
    assertError(await sender.deleteProfile(), 401, 'UNAUTHORIZED');
  });

  it('returns every table to its state before the user joined', async context => {
    const databasePath = createDatabasePath();
    const {sender, recipient, createUser} = await createAppWithFriends(context, {
      DATABASE_PATH: databasePath,
    });
    await sender.sendNudge(recipient);
    const expectedRows = readAllRows(databasePath);

    const user = await createUser();
    for (const friend of [sender, recipient]) {
      await user.addFriend(friend);
      await user.sendAchievement(friend);
      await friend.sendNudge(user);
    }
    await user.removeFriend(sender);
    await user.deleteProfile();

    assert.deepEqual(readAllRows(databasePath), expectedRows);
  });

  it('deletes nothing when part of the deletion fails', async context => {
    const databasePath = createDatabasePath();
    const {sender, recipient} = await createAppWithFriends(context, {DATABASE_PATH: databasePath});
    await sender.sendNudge(recipient);
    const expectedRows = readAllRows(databasePath);
    new Sqlite(databasePath)
      .exec("CREATE TRIGGER fail AFTER DELETE ON messages BEGIN SELECT RAISE(ABORT, 'test'); END")
      .close();

    assertError(await sender.deleteProfile(), 500, 'INTERNAL_ERROR');
    assert.deepEqual(readAllRows(databasePath), expectedRows);
  });

  it("erases the user's bytes from the files of a running server", async context => {
    const databasePath = createDatabasePath();
    const {sender, recipient} = await createAppWithFriends(context, {DATABASE_PATH: databasePath});
    await sender.sendNudge(recipient, {body: 'A private message'});
    const texts = ['Sender', 'A private message', sender.userId, sender.inviteCode];
    await waitUntil(() => texts.every(text => isTextOnDisk(databasePath, text)));

    await sender.deleteProfile();

    await waitUntil(() => !texts.some(text => isTextOnDisk(databasePath, text)));
  });
});

describe('the vacuum', () => {
  async function createAppWithStaleBytes(context: TestContext) {
    const databasePath = createDatabasePath();
    const {app, createUser} = await createTestApp(context, {DATABASE_PATH: databasePath});
    await createUser('Stale copy');
    new Sqlite(databasePath)
      .exec('PRAGMA secure_delete = OFF; DELETE FROM profiles; PRAGMA wal_checkpoint(TRUNCATE)')
      .close();
    await waitUntil(() => isTextOnDisk(databasePath, 'Stale copy'));
    return {app, databasePath};
  }

  it('erases bytes left in the free space of a page daily', async context => {
    context.mock.timers.enable({apis: ['setInterval']});
    const {databasePath} = await createAppWithStaleBytes(context);

    context.mock.timers.tick(DAY_MS);

    await waitUntil(() => !isTextOnDisk(databasePath, 'Stale copy'));
  });

  it('runs at startup, so that frequent restarts do not postpone it', async context => {
    const {app, databasePath} = await createAppWithStaleBytes(context);
    await app.close();

    await createTestApp(context, {DATABASE_PATH: databasePath});

    await waitUntil(() => !isTextOnDisk(databasePath, 'Stale copy'));
  });
});
