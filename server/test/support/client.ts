import assert from 'node:assert/strict';
import type {FastifyInstance, InjectOptions, LightMyRequestResponse} from 'fastify';
import type {ErrorCode} from '../../src/domain/errors.js';
import type {Friend} from '../../src/schemas/friends.js';
import type {InboxPage} from '../../src/schemas/messages.js';
import type {CreatedProfile, Profile} from '../../src/schemas/profiles.js';

export function createClient(app: FastifyInstance, identity: CreatedProfile) {
  function sendRequest(method: InjectOptions['method'], url: string, body?: object) {
    return app.inject({method, url, body, headers: {authorization: `Bearer ${identity.token}`}});
  }

  async function getJson<Body>(url: string) {
    const response = await sendRequest('GET', url);
    assert.equal(response.statusCode, 200, response.body);
    return response.json<Body>();
  }

  return {
    ...identity,
    sendRequest,
    getProfile: () => getJson<Profile>('/profiles/me'),
    getFriends: async () => (await getJson<{friends: Friend[]}>('/friends')).friends,
    getInbox: (query = '') => getJson<InboxPage>(`/inbox?${query}`),
    updateProfile: (changes: object) => sendRequest('PATCH', '/profiles/me', changes),
    deleteProfile: () => sendRequest('DELETE', '/profiles/me'),
    addFriend: ({inviteCode}: {inviteCode: string}) =>
      sendRequest('POST', '/friends', {inviteCode}),
    removeFriend: ({userId}: {userId: string}) => sendRequest('DELETE', `/friends/${userId}`),
    sendNudge: ({userId}: {userId: string}, fields = {}) =>
      sendRequest('POST', '/messages', {
        toId: userId,
        kind: 'nudge',
        prayer: 'maghrib',
        body: 'Time for Maghrib',
        ...fields,
      }),
    sendAchievement: ({userId}: {userId: string}, fields = {}) =>
      sendRequest('POST', '/messages', {
        toId: userId,
        kind: 'achievement',
        prayer: null,
        body: 'A 7-day streak',
        ...fields,
      }),
    markRead: (messageId: string) => sendRequest('POST', `/messages/${messageId}/read`),
  };
}

export function assertError(response: LightMyRequestResponse, statusCode: number, code: ErrorCode) {
  const body = response.json();
  assert.deepEqual({statusCode: response.statusCode, code: body.code}, {statusCode, code});
  assert.deepEqual(Object.keys(body), ['code', 'message']);
}
