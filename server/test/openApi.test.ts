import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, it} from 'node:test';
import {Check} from 'typebox/schema';
import {createAppWithFriends, createTestApp} from './support/app.js';

describe('openapi.json', () => {
  it('matches the route schemas (update it with npm run openapi:generate)', async context => {
    const {app} = await createTestApp(context);
    const committed = readFileSync(new URL('../openapi.json', import.meta.url), 'utf8');
    const generated = JSON.stringify(app.swagger());
    assert.deepEqual(JSON.parse(committed), JSON.parse(generated));
  });

  // SQLite serializes this response, so neither TypeScript nor Fastify checks it.
  it('describes the response of GET /friends', async context => {
    const {app, sender, recipient} = await createAppWithFriends(context);
    await sender.sendNudge(recipient);
    await recipient.sendAchievement(sender, {achievement: {type: 'streak', value: 7}});
    const schema = {...app.swagger(), $ref: '#/components/schemas/FriendList'};
    assert.equal(Check(schema, {friends: await sender.getFriends()}), true);
    assert.equal(Check(schema, {friends: [{}]}), false);
  });
});
