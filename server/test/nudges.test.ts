import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {HOUR_MS} from '../src/domain/time.js';
import {createAppWithFriends, START_TIME} from './support/app.js';
import {assertError} from './support/client.js';

describe('POST /messages with a nudge', () => {
  it('returns the stored message, with the UTC date by default', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    const response = await sender.sendNudge(recipient);
    assert.equal(response.statusCode, 201);
    assert.deepEqual(response.json(), {
      id: response.json().id,
      fromId: sender.userId,
      fromDisplayName: 'Sender',
      toId: recipient.userId,
      kind: 'nudge',
      prayer: 'maghrib',
      date: '2027-03-10',
      body: 'Time for Maghrib',
      achievement: null,
      createdAt: START_TIME,
      readAt: null,
    });
  });

  it('requires a prayer', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    assertError(await sender.sendNudge(recipient, {prayer: null}), 400, 'PRAYER_REQUIRED');
  });

  it('refuses an unknown prayer', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    assertError(await sender.sendNudge(recipient, {prayer: 'sunrise'}), 400, 'INVALID_REQUEST');
  });

  it('does not require a body', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    assert.equal((await sender.sendNudge(recipient, {body: undefined})).json().body, '');
  });

  it('refuses a duplicate until UTC midnight', async context => {
    const {sender, recipient, advanceClock} = await createAppWithFriends(context);
    await sender.sendNudge(recipient);
    advanceClock(12 * HOUR_MS - 1);
    assertError(await sender.sendNudge(recipient), 409, 'ALREADY_NUDGED');
    advanceClock(1);
    assert.equal((await sender.sendNudge(recipient)).statusCode, 201);
  });

  it('refuses a duplicate of an explicit date after UTC midnight', async context => {
    const {sender, recipient, advanceClock} = await createAppWithFriends(context);
    await sender.sendNudge(recipient, {date: '2027-03-10'});
    advanceClock(13 * HOUR_MS);
    assertError(await sender.sendNudge(recipient, {date: '2027-03-10'}), 409, 'ALREADY_NUDGED');
  });

  it('accepts exactly one of 20 concurrent duplicates', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    const responses = await Promise.all(
      Array.from({length: 20}, () => sender.sendNudge(recipient)),
    );
    const statusCodes = responses.map(response => response.statusCode).sort();
    assert.deepEqual(statusCodes, [201, ...Array(19).fill(409)]);
  });

  it('refuses a duplicate after removing and re-adding the friend', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await sender.sendNudge(recipient);
    await sender.removeFriend(recipient);
    await sender.addFriend(recipient);
    assertError(await sender.sendNudge(recipient), 409, 'ALREADY_NUDGED');
  });

  it('accepts another prayer on the same day', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await sender.sendNudge(recipient);
    assert.equal((await sender.sendNudge(recipient, {prayer: 'isha'})).statusCode, 201);
  });

  it('accepts the same nudge to another friend', async context => {
    const {sender, recipient, createUser} = await createAppWithFriends(context);
    const user = await createUser();
    await sender.addFriend(user);
    await sender.sendNudge(recipient);
    assert.equal((await sender.sendNudge(user)).statusCode, 201);
  });

  it('accepts the same nudge in the opposite direction', async context => {
    const {sender, recipient} = await createAppWithFriends(context);
    await sender.sendNudge(recipient);
    assert.equal((await recipient.sendNudge(sender)).statusCode, 201);
  });

  for (const date of ['2027-03-09', '2027-03-11']) {
    it(`accepts the date ${date} on 2027-03-10`, async context => {
      const {sender, recipient} = await createAppWithFriends(context);
      assert.equal((await sender.sendNudge(recipient, {date})).json().date, date);
    });
  }

  for (const date of ['2027-03-08', '2027-03-12']) {
    it(`refuses the date ${date} on 2027-03-10`, async context => {
      const {sender, recipient} = await createAppWithFriends(context);
      assertError(await sender.sendNudge(recipient, {date}), 400, 'DATE_OUT_OF_RANGE');
    });
  }

  for (const date of ['2027-02-30', '2027-03-10 ', '2027-3-10']) {
    it(`refuses the malformed date "${date}"`, async context => {
      const {sender, recipient} = await createAppWithFriends(context);
      assertError(await sender.sendNudge(recipient, {date}), 400, 'INVALID_REQUEST');
    });
  }
});
