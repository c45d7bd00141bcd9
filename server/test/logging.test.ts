import assert from 'node:assert/strict';
import {describe, it, type TestContext} from 'node:test';
import Sqlite from 'better-sqlite3';
import {createAppWithFriends} from './support/app.js';
import {createDatabasePath} from './support/files.js';

const MESSAGE_BODY = 'A private message';

/** Sends successful, refused, malformed and failing requests, and returns the log. */
async function recordLog(context: TestContext) {
  const databasePath = createDatabasePath();
  const {app, sender, recipient, logLines} = await createAppWithFriends(context, {
    DATABASE_PATH: databasePath,
  });
  await sender.sendNudge(recipient, {body: MESSAGE_BODY});
  await sender.sendNudge(recipient, {body: MESSAGE_BODY});
  await sender.sendRequest('GET', `/${recipient.userId}?token=${sender.token}`);
  const headers = {'content-type': 'application/json'};
  await app.inject({method: 'POST', url: '/profiles', headers, body: '{"displayName": Sender'});
  new Sqlite(databasePath).exec('DROP TABLE messages').close();
  await sender.sendNudge(recipient, {body: MESSAGE_BODY});
  return {log: logLines.join(''), sender, recipient};
}

describe('the log', () => {
  it('holds no token, name, id, invite code, body or address', async context => {
    const {log, sender, recipient} = await recordLog(context);
    const privateTexts = [
      sender.token,
      'Sender',
      recipient.userId,
      recipient.inviteCode,
      MESSAGE_BODY,
      '127.0.0.1',
    ];
    assert.deepEqual(
      privateTexts.filter(text => log.includes(text)),
      [],
    );
  });

  it('holds the route and code of a refusal', async context => {
    const {log} = await recordLog(context);
    assert.match(log, /"route":"\/messages","code":"ALREADY_NUDGED"/);
  });

  it('holds the cause of an internal error', async context => {
    const {log} = await recordLog(context);
    assert.match(log, /no such table: messages/);
  });
});
