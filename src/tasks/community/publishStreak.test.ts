import {setImmediate as flushPromises} from 'node:timers/promises';
import {getIdentity, MEMBER_NAME, MEMBER_SCENARIO} from '../../../dev/scenarios/testIdentities';
import {createTestContext} from '../../../dev/testing/testContext';
import {replaceInviteCode} from './editProfile';
import {publishStreakIfDue, setStreakVisibility} from './publishStreak';
import {openSession} from './session';

let context, communityApi;

const getAccount = () => getIdentity(context.services, MEMBER_NAME).caller;
const getMembership = () => context.stores.community.getData().membership;
const uploadStreak = () => publishStreakIfDue(context, openSession(context));

beforeEach(async () => {
  context = await createTestContext(MEMBER_SCENARIO);
  ({communityApi} = context.services);
});

test('showing the streak waits for a history that is not loaded yet', async () => {
  await setStreakVisibility(context, false);
  context.stores.prayerLogs.unload();
  await setStreakVisibility(context, true);
  expect(getAccount().profile.streak).toBe(12);
});

describe('the response to an upload', () => {
  test('supplies a new invite code whose own response was lost', async () => {
    const {inviteCode} = await communityApi.replaceInviteCode(getAccount().token);
    await uploadStreak();
    expect(getMembership().inviteCode).toBe(inviteCode);
  });

  test('supplies a new name whose own response was lost', async () => {
    await communityApi.updateProfile(getAccount().token, {displayName: 'Renamed'});
    await uploadStreak();
    expect(getMembership().displayName).toBe('Renamed');
  });

  test('does not overwrite an invite code that was replaced during the request', async () => {
    const staleProfile = {...getAccount().profile};
    let resolveUpload;
    jest
      .spyOn(communityApi, 'updateProfile')
      .mockReturnValue(new Promise(resolve => (resolveUpload = resolve)));
    const upload = uploadStreak();
    await flushPromises();
    await replaceInviteCode(context);
    resolveUpload(staleProfile);
    await upload;
    expect(getMembership().inviteCode).toBe(getAccount().profile.inviteCode);
  });
});
