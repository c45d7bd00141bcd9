import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request} from 'node:http';
import {describe, it, type TestContext} from 'node:test';
import {startServerProcess} from '../dev/serverProcess.js';
import type {CreatedProfile} from '../src/schemas/profiles.js';
import {createDatabasePath} from './support/files.js';
import {waitUntil} from './support/waitUntil.js';

const PROFILE_COUNT = 50;
const PROFILE_JSON = JSON.stringify({displayName: 'User'});
const JSON_HEADERS = {'content-type': 'application/json'};

async function startServer(
  context: TestContext,
  databasePath: string,
  entryPath = 'src/server.ts',
) {
  const server = await startServerProcess(entryPath, {DATABASE_PATH: databasePath});
  context.after(() => server.stop('SIGKILL'));
  return server;
}

async function createProfile(url: string) {
  const response = await fetch(`${url}/profiles`, {
    method: 'POST',
    headers: JSON_HEADERS,
    body: PROFILE_JSON,
  });
  return (await response.json()) as CreatedProfile;
}

function isUnreachable(url: string) {
  return fetch(`${url}/health`).then(
    () => false,
    () => true,
  );
}

describe('the server process', () => {
  it('keeps every acknowledged write after SIGKILL', async context => {
    const databasePath = createDatabasePath();
    const server = await startServer(context, databasePath);
    const profiles = await Promise.all(
      Array.from({length: PROFILE_COUNT}, () => createProfile(server.url)),
    );
    await server.stop('SIGKILL');

    const {url} = await startServer(context, databasePath);
    for (const {token} of profiles) {
      const headers = {authorization: `Bearer ${token}`};
      assert.equal((await fetch(`${url}/profiles/me`, {headers})).status, 200);
    }
  });

  it('answers a request in flight before it exits on SIGTERM', async context => {
    const server = await startServer(context, createDatabasePath());
    const pendingRequest = request(`${server.url}/profiles`, {
      method: 'POST',
      headers: {...JSON_HEADERS, expect: '100-continue'},
    });
    await once(pendingRequest, 'continue');

    const exitCode = server.stop('SIGTERM');
    await waitUntil(() => isUnreachable(server.url));
    const [response] = await once(pendingRequest.end(PROFILE_JSON), 'response');

    assert.equal(response.statusCode, 201);
    assert.equal(await exitCode, 0);
  });

  it('allows the browser preview when started from the dev entry point', async context => {
    const {url} = await startServer(context, createDatabasePath(), 'dev/main.ts');
    for (const origin of ['http://localhost:8090', 'http://127.0.0.1:8090']) {
      const response = await fetch(`${url}/health`, {headers: {origin}});
      assert.equal(response.headers.get('access-control-allow-origin'), origin);
    }
  });
});
