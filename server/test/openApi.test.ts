import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, it} from 'node:test';
import {createTestApp} from './support/app.js';

describe('openapi.json', () => {
  it('matches the route schemas (update it with npm run openapi:generate)', async context => {
    const {app} = await createTestApp(context);
    const committed = readFileSync(new URL('../openapi.json', import.meta.url), 'utf8');
    const generated = JSON.stringify(app.swagger());
    assert.deepEqual(JSON.parse(committed), JSON.parse(generated));
  });
});
