import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, it} from 'node:test';
import {generateToken, hashToken} from '../src/domain/token.js';
import {createAppWithFriends, createTestApp} from './support/app.js';
import {assertError} from './support/client.js';
import {createDatabasePath, isTextOnDisk} from './support/files.js';

const AUTHENTICATED_ROUTES = [
  ['GET', '/profiles/me'],
  ['PATCH', '/profiles/me'],
  ['DELETE', '/profiles/me'],
  ['POST', '/profiles/me/invite-code'],
  ['GET', '/friends'],
  ['POST', '/friends'],
  ['DELETE', '/friends/:id'],
  ['POST', '/messages'],
  ['POST', '/messages/:id/read'],
  ['GET', '/inbox'],
] as const;

describe('authentication', () => {
  for (const [method, route] of AUTHENTICATED_ROUTES) {
    it(`refuses an unknown token on ${method} ${route}`, async context => {
      const {app} = await createAppWithFriends(context);
      const url = route.replace(':id', randomUUID());
      const headers = {authorization: `Bearer ${generateToken()}`};
      assertError(await app.inject({method, url, headers}), 401, 'UNAUTHORIZED');
    });
  }

  it('refuses a request without a token', async context => {
    const {app} = await createTestApp(context);
    assertError(await app.inject('/friends'), 401, 'UNAUTHORIZED');
  });

  it('refuses the stored hash as a token', async context => {
    const {app, sender} = await createAppWithFriends(context);
    const headers = {authorization: `Bearer ${hashToken(sender.token)}`};
    assertError(await app.inject({url: '/friends', headers}), 401, 'UNAUTHORIZED');
  });

  it('accepts the scheme in lower case', async context => {
    const {app, sender} = await createAppWithFriends(context);
    const headers = {authorization: `bearer ${sender.token}`};
    assert.equal((await app.inject({url: '/friends', headers})).statusCode, 200);
  });

  it('issues tokens of 256 bits', async context => {
    const {sender} = await createAppWithFriends(context);
    assert.equal(Buffer.from(sender.token, 'base64url').length * 8, 256);
  });

  it('stores only the hash of a token', async context => {
    const databasePath = createDatabasePath();
    const {app, sender} = await createAppWithFriends(context, {DATABASE_PATH: databasePath});
    await app.close();
    assert.equal(isTextOnDisk(databasePath, hashToken(sender.token)), true);
    assert.equal(isTextOnDisk(databasePath, sender.token), false);
  });
});
