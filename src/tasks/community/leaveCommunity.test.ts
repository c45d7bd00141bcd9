import {setImmediate as flushPromises} from 'node:timers/promises';
import {seedEstablishedUser} from '../../../dev/scenarios/seeds';
import {getIdentity, MEMBER_NAME, MEMBER_SCENARIO} from '../../../dev/scenarios/testIdentities';
import {createTestContext} from '../../../dev/testing/testContext';
import {joinCommunity} from './joinCommunity';
import {deleteLocalIdentity, leaveCommunity} from './leaveCommunity';
import {syncCommunity} from './syncCommunity';

const NO_IDENTITY = {token: null, membership: null, isSessionExpired: false};

async function readIdentity({services, stores}) {
  return {token: await services.secureStorage.getToken(), ...stores.community.getData()};
}

describe('as a member', () => {
  let context, communityApi;

  beforeEach(async () => {
    context = await createTestContext(MEMBER_SCENARIO);
    ({communityApi} = context.services);
  });

  test('leaving deletes the remote profile and the local identity', async () => {
    expect(await leaveCommunity(context)).toBe('deleted');
    expect(() => getIdentity(context.services, MEMBER_NAME)).toThrow('no profile');
    expect(await readIdentity(context)).toEqual(NO_IDENTITY);
  });

  test('leaving keeps the identity while the server is unreachable', async () => {
    const identity = await readIdentity(context);
    communityApi.setAvailability('unreachable');
    expect(await leaveCommunity(context)).toBe('unreachable');
    expect(await readIdentity(context)).toEqual(identity);
  });

  test('leaving counts a 401 as deleted', async () => {
    communityApi.database.accounts = [];
    expect(await leaveCommunity(context)).toBe('deleted');
    expect(await readIdentity(context)).toEqual(NO_IDENTITY);
  });

  test('a local deletion clears the identity without a request', async () => {
    await deleteLocalIdentity(context);
    expect(await readIdentity(context)).toEqual(NO_IDENTITY);
    expect(communityApi.requests.getState()).toEqual([]);
  });

  test.each([
    ['a response', accounts => accounts],
    ['a 401', () => []],
  ])('%s that arrives after a local deletion writes nothing', async (_name, filterAccounts) => {
    communityApi.database.accounts = filterAccounts(communityApi.database.accounts);
    const releaseResponses = communityApi.holdResponses();
    const sync = syncCommunity(context);
    await flushPromises();
    await deleteLocalIdentity(context);
    await context.stores.persistence.eraseDocuments();

    releaseResponses();
    await sync;
    await context.stores.persistence.flushWrites();
    expect(communityApi.requests.getState()).toEqual(['listFriends', 'getInbox']);
    expect(await context.services.keyValueStorage.getAllKeys()).toEqual([]);
  });
});

describe('before joining', () => {
  test('leaving succeeds without a request', async () => {
    const context = await createTestContext();
    expect(await leaveCommunity(context)).toBe('deleted');
    expect(context.services.communityApi.requests.getState()).toEqual([]);
  });

  test('leaving also deletes a profile that is still being created', async () => {
    const context = await createTestContext({seed: seedEstablishedUser});
    await Promise.all([
      joinCommunity(context, {displayName: 'Amina', showsStreak: true}),
      leaveCommunity(context),
    ]);
    expect(context.services.communityApi.database.accounts).toEqual([]);
    expect(await readIdentity(context)).toEqual(NO_IDENTITY);
  });
});
