import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {loadConfig} from '../src/config.js';

const INVALID_SETTINGS = [
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['HOST', ''],
  ['DATABASE_PATH', ''],
  ['TRUST_PROXY', 'yes'],
  ['CORS_ORIGIN', 'localhost:8090'],
  ['CORS_ORIGIN', 'https://example.com/app'],
  ['PROFILE_RATE_LIMIT_PER_HOUR', '0'],
] as const;

describe('loadConfig', () => {
  it('defaults to loopback, with no trusted proxy and no CORS', () => {
    assert.deepEqual(loadConfig({}), {
      port: 3000,
      host: '127.0.0.1',
      databasePath: 'data/awwab.sqlite',
      trustedProxies: [],
      corsOrigins: [],
      profileRateLimitPerHour: 60,
    });
  });

  it('normalizes a list of origins', () => {
    const {corsOrigins} = loadConfig({CORS_ORIGIN: 'http://localhost:8090/, HTTPS://Example.com'});
    assert.deepEqual(corsOrigins, ['http://localhost:8090', 'https://example.com']);
  });

  it('accepts a list of proxy addresses and ranges', () => {
    const {trustedProxies} = loadConfig({TRUST_PROXY: '::1, 10.0.0.0/8'});
    assert.deepEqual(trustedProxies, ['::1', '10.0.0.0/8']);
  });

  for (const [name, value] of INVALID_SETTINGS) {
    it(`refuses ${name}="${value}" and names the setting`, () => {
      assert.throws(() => loadConfig({[name]: value}), new RegExp(name));
    });
  }
});
