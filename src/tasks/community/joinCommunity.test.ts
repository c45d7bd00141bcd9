import {FAKE_PUSH_TOKEN} from '../../../dev/fakes/pushGateway';
import {seedEstablishedUser} from '../../../dev/scenarios/seeds';
import {MEMBER_SCENARIO, seedStoredToken} from '../../../dev/scenarios/testIdentities';
import {createTestContext} from '../../../dev/testing/testContext';
import {joinCommunity, resumeProfile} from './joinCommunity';

const OPTIONS = {displayName: ' Amina ', showsStreak: true};

let context, services;

const listProfiles = () => services.communityApi.database.accounts.map(({profile}) => profile);

beforeEach(async () => {
  context = await createTestContext({seed: seedEstablishedUser});
  ({services} = context);
});

test('sends the name, the streak and the push token', async () => {
  await joinCommunity(context, OPTIONS);
  expect(listProfiles()).toMatchObject([
    {displayName: 'Amina', streak: 12, pushToken: FAKE_PUSH_TOKEN},
  ]);
});

test('waits for a history that is not loaded yet', async () => {
  context.stores.prayerLogs.unload();
  await joinCommunity(context, OPTIONS);
  expect(listProfiles()).toMatchObject([{streak: 12}]);
});

test('does not send a hidden streak', async () => {
  await joinCommunity(context, {...OPTIONS, showsStreak: false});
  expect(listProfiles()).toMatchObject([{streak: null}]);
});

test('keeps the token in the keychain only', async () => {
  await joinCommunity(context, OPTIONS);
  await context.stores.persistence.flushWrites();
  const [{token}] = services.communityApi.database.accounts;
  expect(await services.secureStorage.getToken()).toBe(token);
  expect(await services.keyValueStorage.getItem('community')).not.toContain(token);
});

test('creates one profile for two simultaneous calls', async () => {
  await Promise.all([joinCommunity(context, OPTIONS), joinCommunity(context, OPTIONS)]);
  expect(listProfiles()).toHaveLength(1);
});

test('deletes the new profile if its token cannot be stored', async () => {
  jest.spyOn(services.secureStorage, 'setToken').mockRejectedValue(new Error('Keychain failure'));
  await expect(joinCommunity(context, OPTIONS)).rejects.toThrow('Keychain failure');
  expect(listProfiles()).toEqual([]);
});

test('discards the token when the profile to resume no longer exists', async () => {
  context = await createTestContext({...MEMBER_SCENARIO, seed: seedStoredToken});
  context.services.communityApi.database.accounts = [];
  await resumeProfile(context);
  expect(await context.services.secureStorage.getToken()).toBeNull();
  expect(context.stores.community.getData()).toEqual({membership: null, isSessionExpired: true});
});
