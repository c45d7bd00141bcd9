import assert from 'node:assert/strict';
import {maxHeaderSize} from 'node:http';
import {describe, it, type TestContext} from 'node:test';
import {createAppWithFriends, createTestApp} from './support/app.js';
import {assertError} from './support/client.js';

const PROFILE_JSON = '{"displayName": "User"}';
const PREVIEW_ORIGIN = 'http://localhost:8090';

async function postRawProfile(
  context: TestContext,
  body: string,
  contentType = 'application/json',
) {
  const {app} = await createTestApp(context);
  return app.inject({
    method: 'POST',
    url: '/profiles',
    body,
    headers: {'content-type': contentType},
  });
}

async function sendPreflight(context: TestContext, origin: string, environment = {}) {
  const {app} = await createTestApp(context, environment);
  const headers = {origin, 'access-control-request-method': 'PATCH'};
  return app.inject({method: 'OPTIONS', url: '/profiles/me', headers});
}

describe('request handling', () => {
  it('answers GET /health without a token', async context => {
    const {app} = await createTestApp(context);
    assert.deepEqual((await app.inject('/health')).json(), {status: 'ok'});
  });

  it('refuses an unknown route', async context => {
    const {app} = await createTestApp(context);
    assertError(await app.inject('/unknown'), 404, 'ROUTE_NOT_FOUND');
  });

  it('refuses a malformed URL', async context => {
    const {sender} = await createAppWithFriends(context);
    assertError(await sender.removeFriend({userId: '%zz'}), 400, 'INVALID_REQUEST');
  });

  for (const body of ['', '{', 'null', '[]', '{}', '{"displayName": 12}']) {
    it(`refuses the body '${body}'`, async context => {
      assertError(await postRawProfile(context, body), 400, 'INVALID_REQUEST');
    });
  }

  it('names only the violated rule of a nullable field', async context => {
    const {sender} = await createAppWithFriends(context);
    const response = await sender.updateProfile({streak: -1});
    assert.equal(response.json().message, 'body/streak must be >= 0');
  });

  it('refuses oversized headers with an ErrorResponse', async context => {
    const {app} = await createTestApp(context);
    const url = await app.listen({host: '127.0.0.1', port: 0});
    const headers = {authorization: `Bearer ${'a'.repeat(maxHeaderSize)}`};
    const response = await fetch(`${url}/friends`, {headers});
    assert.equal(response.status, 400);
    assert.deepEqual(await response.json(), {
      code: 'INVALID_REQUEST',
      message: 'Parse Error: Header overflow',
    });
  });

  it('accepts a body of 8192 bytes', async context => {
    assert.equal((await postRawProfile(context, PROFILE_JSON.padEnd(8192))).statusCode, 201);
  });

  it('refuses a body of 8193 bytes', async context => {
    assertError(await postRawProfile(context, PROFILE_JSON.padEnd(8193)), 413, 'PAYLOAD_TOO_LARGE');
  });

  it('refuses a Content-Type other than JSON', async context => {
    const response = await postRawProfile(context, PROFILE_JSON, 'text/plain');
    assertError(response, 415, 'UNSUPPORTED_MEDIA_TYPE');
  });

  for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
    it(`ignores the Content-Type ${contentType} of an empty POST`, async context => {
      const {app, sender} = await createAppWithFriends(context);
      const headers = {authorization: `Bearer ${sender.token}`, 'content-type': contentType};
      const response = await app.inject({method: 'POST', url: '/profiles/me/invite-code', headers});
      assert.equal(response.statusCode, 200);
    });
  }

  it('forbids caching of responses', async context => {
    const {sender} = await createAppWithFriends(context);
    assert.equal((await sender.sendRequest('GET', '/inbox')).headers['cache-control'], 'no-store');
  });
});

describe('CORS', () => {
  it('allows no origin by default', async context => {
    const {headers} = await sendPreflight(context, PREVIEW_ORIGIN);
    assert.equal(headers['access-control-allow-origin'], undefined);
  });

  it('allows every method to a listed origin', async context => {
    const {headers} = await sendPreflight(context, PREVIEW_ORIGIN, {CORS_ORIGIN: PREVIEW_ORIGIN});
    assert.equal(headers['access-control-allow-origin'], PREVIEW_ORIGIN);
    assert.equal(headers['access-control-allow-methods'], 'GET, POST, PATCH, DELETE');
  });

  it('does not allow an unlisted origin', async context => {
    const {headers} = await sendPreflight(context, 'http://localhost:1', {
      CORS_ORIGIN: PREVIEW_ORIGIN,
    });
    assert.equal(headers['access-control-allow-origin'], undefined);
  });
});
