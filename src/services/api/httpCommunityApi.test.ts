import {once} from 'node:events';
import {createServer} from 'node:http';
import {inspect} from 'node:util';
import axios from 'axios';
import {createHttpCommunityApi} from './httpCommunityApi';

let server;

async function startServer(statusCode, body) {
  server = createServer((_request, response) => response.writeHead(statusCode).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createHttpCommunityApi(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('sets a timeout of 10 seconds', async () => {
  const requestSpy = jest.spyOn(axios, 'request');
  await (await startServer(204)).deleteProfile('token');
  expect(requestSpy).toHaveBeenCalledWith(expect.objectContaining({timeout: 10_000}));
});

test("reports a proxy's error page as unreachable", async () => {
  const api = await startServer(502, '<h1>Bad gateway</h1>');
  await expect(api.listFriends('token')).rejects.toMatchObject({code: 'UNREACHABLE'});
});

test("does not take a proxy's 401 for a deleted profile", async () => {
  const api = await startServer(401, '<h1>Sign in</h1>');
  await expect(api.listFriends('token')).rejects.toMatchObject({code: 'UNREACHABLE'});
});

test("does not take a captive portal's page for a confirmed deletion", async () => {
  const api = await startServer(200, '<h1>Welcome</h1>');
  await expect(api.deleteProfile('token')).rejects.toMatchObject({code: 'INVALID_RESPONSE'});
});

test('keeps the token out of its errors', async () => {
  const api = await startServer(502);
  const error = await api.listFriends('secret-token').catch(reason => reason);
  expect(inspect(error, {depth: null})).not.toContain('secret-token');
});

test('reads an achievement of an unknown type as its body alone', async () => {
  const lastAchievement = {
    body: 'Fasted 6 days',
    achievement: {type: 'fasts', value: 6},
    createdAt: '2027-01-09T10:00:00.000Z',
  };
  const friend = {
    userId: 'id',
    displayName: 'Name',
    streak: null,
    lastAchievement,
  };
  const api = await startServer(200, JSON.stringify(friend));
  expect(await api.addFriend('token', 'K7MD4XQ2')).toMatchObject({
    lastAchievement: {body: 'Fasted 6 days', achievement: null},
  });
});
