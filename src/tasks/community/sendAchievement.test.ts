import {
  createFriendProfile,
  getIdentity,
  MEMBER_NAME,
  MEMBER_SCENARIO,
} from '../../../dev/scenarios/testIdentities';
import {createTestContext} from '../../../dev/testing/testContext';
import {CommunityError} from '../../domain/community/communityError';
import {sendAchievement} from './sendAchievement';
import {syncCommunity} from './syncCommunity';

const ACHIEVEMENT = {type: 'streak', value: 12};

let context, communityApi;

const listSentMessages = () =>
  communityApi.database.messages.filter(
    ({kind, fromDisplayName}) => kind === 'achievement' && fromDisplayName === MEMBER_NAME,
  );

function failNextMessage() {
  jest.spyOn(communityApi, 'sendMessage').mockRejectedValueOnce(new CommunityError('UNREACHABLE'));
}

beforeEach(async () => {
  context = await createTestContext(MEMBER_SCENARIO);
  ({communityApi} = context.services);
});

test("sends the type and value, with a body that hides the sender's language", async () => {
  context.stores.settings.changeSettings({language: 'ar'});
  await sendAchievement(context, ACHIEVEMENT);
  expect(listSentMessages()[0]).toMatchObject({
    achievement: ACHIEVEMENT,
    body: 'Reached 12 days in a row',
  });
});

test('repeated taps reach each friend once', async () => {
  await Promise.all([sendAchievement(context, ACHIEVEMENT), sendAchievement(context, ACHIEVEMENT)]);
  expect(listSentMessages()).toHaveLength(5);
});

test('the same achievement can be sent again a day later', async () => {
  await sendAchievement(context, ACHIEVEMENT);
  context.services.clock.setNow('2027-01-10T15:19:00Z');
  await sendAchievement(context, ACHIEVEMENT);
  expect(listSentMessages()).toHaveLength(10);
});

test('reports a partial failure', async () => {
  failNextMessage();
  expect(await sendAchievement(context, ACHIEVEMENT)).toEqual({deliveredCount: 4, friendCount: 5});
});

test('a retry reaches only the remaining friend', async () => {
  failNextMessage();
  await sendAchievement(context, ACHIEVEMENT);
  expect(await sendAchievement(context, ACHIEVEMENT)).toEqual({deliveredCount: 5, friendCount: 5});
  expect(listSentMessages()).toHaveLength(5);
});

test('a friend who has left does not count as a failure', async () => {
  await communityApi.deleteProfile(getIdentity(context.services, 'Idris').caller.token);
  expect(await sendAchievement(context, ACHIEVEMENT)).toEqual({deliveredCount: 4, friendCount: 4});
});

test('stops after one batch when the server is unreachable', async () => {
  Array.from({length: 20}, (_, index) => createFriendProfile(context.services, `Friend ${index}`));
  await syncCommunity(context);
  communityApi.setAvailability('unreachable');
  await expect(sendAchievement(context, ACHIEVEMENT)).rejects.toThrow('UNREACHABLE');
  expect(communityApi.requests.getState().filter(name => name === 'sendMessage')).toHaveLength(10);
});
