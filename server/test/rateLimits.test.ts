import assert from 'node:assert/strict';
import {describe, it, type TestContext} from 'node:test';
import type {LightMyRequestResponse} from 'fastify';
import {HOUR_MS, MINUTE_MS} from '../src/domain/time.js';
import {createAppWithFriends, createTestApp} from './support/app.js';
import {assertError} from './support/client.js';

async function repeatRequest(
  requestCount: number,
  expectedStatusCode: number,
  sendRequest: () => Promise<LightMyRequestResponse>,
) {
  for (let index = 0; index < requestCount; index++) {
    assert.equal((await sendRequest()).statusCode, expectedStatusCode);
  }
}

async function createAppWithProfileLimit(context: TestContext, environment = {}) {
  const {app, advanceClock} = await createTestApp(context, {
    PROFILE_RATE_LIMIT_PER_HOUR: '1',
    ...environment,
  });

  function signUpFrom(remoteAddress: string, forwardedFor = '') {
    const headers = {'x-forwarded-for': forwardedFor};
    return app.inject({
      method: 'POST',
      url: '/profiles',
      body: {displayName: 'User'},
      remoteAddress,
      headers,
    });
  }

  return {signUpFrom, advanceClock};
}

describe('the limit on new profiles', () => {
  it('refuses an address for the rest of the hour', async context => {
    const {signUpFrom, advanceClock} = await createAppWithProfileLimit(context);
    await signUpFrom('192.0.2.1');
    advanceClock(HOUR_MS - 1);
    assertError(await signUpFrom('192.0.2.1'), 429, 'RATE_LIMITED');
    advanceClock(1);
    assert.equal((await signUpFrom('192.0.2.1')).statusCode, 201);
  });

  it('gives the delay in Retry-After', async context => {
    const {signUpFrom} = await createAppWithProfileLimit(context);
    await signUpFrom('192.0.2.1');
    assert.equal((await signUpFrom('192.0.2.1')).headers['retry-after'], '3600');
  });

  it('counts each address separately', async context => {
    const {signUpFrom} = await createAppWithProfileLimit(context);
    await signUpFrom('192.0.2.1');
    assert.equal((await signUpFrom('192.0.2.2')).statusCode, 201);
  });

  it('ignores X-Forwarded-For by default', async context => {
    const {signUpFrom} = await createAppWithProfileLimit(context);
    await signUpFrom('127.0.0.1', '192.0.2.1');
    assertError(await signUpFrom('127.0.0.1', '192.0.2.2'), 429, 'RATE_LIMITED');
  });

  it('uses the address that a trusted proxy forwards', async context => {
    const {signUpFrom} = await createAppWithProfileLimit(context, {TRUST_PROXY: 'true'});
    await signUpFrom('127.0.0.1', '192.0.2.1');
    assert.equal((await signUpFrom('127.0.0.1', '192.0.2.2')).statusCode, 201);
  });

  it('ignores addresses that the client prepends to X-Forwarded-For', async context => {
    const {signUpFrom} = await createAppWithProfileLimit(context, {TRUST_PROXY: 'true'});
    await signUpFrom('127.0.0.1', '192.0.2.1');
    assertError(await signUpFrom('127.0.0.1', '192.0.2.2, 192.0.2.1'), 429, 'RATE_LIMITED');
  });
});

describe('the limit on requests', () => {
  it('allows a token 1000 per minute', async context => {
    const {recipient, advanceClock} = await createAppWithFriends(context);
    await repeatRequest(1000, 200, () => recipient.sendRequest('GET', '/friends'));
    assertError(await recipient.sendRequest('GET', '/inbox'), 429, 'RATE_LIMITED');
    advanceClock(MINUTE_MS);
    assert.equal((await recipient.sendRequest('GET', '/inbox')).statusCode, 200);
  });

  it('counts tokens at one address separately', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await repeatRequest(1000, 200, () => recipient.sendRequest('GET', '/friends'));
    assert.equal((await sender.sendRequest('GET', '/friends')).statusCode, 200);
  });

  it('limits by address only the requests without a valid token', async context => {
    const {app, sender} = await createAppWithFriends(context);
    await repeatRequest(1000, 401, () => app.inject('/friends'));
    assertError(await app.inject('/friends'), 429, 'RATE_LIMITED');
    assert.equal((await sender.sendRequest('GET', '/friends')).statusCode, 200);
  });
});

describe('the limit on unknown invite codes', () => {
  it('refuses even a valid code for an hour after 30 unknown ones', async context => {
    const {sender, recipient, advanceClock} = await createAppWithFriends(context);
    await repeatRequest(30, 400, () => sender.addFriend({inviteCode: '00000000'}));
    assertError(await sender.addFriend(recipient), 429, 'RATE_LIMITED');
    advanceClock(HOUR_MS);
    assert.equal((await sender.addFriend(recipient)).statusCode, 200);
  });
});
