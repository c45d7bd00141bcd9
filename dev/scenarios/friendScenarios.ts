import {deleteProfile} from '../fakes/communityServer/profileRoutes';
import type {Scenario, Scenarios, ScreenDriver} from './scenario';
import {seedEstablishedUser} from './seeds';
import {
  createFriendProfile,
  createMemberProfile,
  getIdentity,
  MEMBER_NAME,
  MEMBER_SCENARIO,
  seedAsrNudge,
  seedStoredToken,
  sendTestMessage,
} from './testIdentities';

type ListLabels = (t: ScreenDriver['t']) => string[];

const MIXED_SCRIPT_NAMES = [
  'عبد الرحمن',
  'Muhammad Abdurrahman Ali',
  'Zoë (2)',
  'فاطمة 99',
  'WWWWWWWWWWWWWWWWWWWWWWWW',
];

const GUEST_SCENARIO: Scenario = {seed: seedEstablishedUser};
const NEW_MEMBER_SCENARIO: Scenario = {...MEMBER_SCENARIO, configure: createMemberProfile};
const NUDGE_SENT_SCENARIO: Scenario = {
  ...MEMBER_SCENARIO,
  seed: context => MEMBER_SCENARIO.seed(context).then(() => seedAsrNudge(context, 'Yusuf')),
};

/** After the steps of `scenario`, opens Friends and presses the listed controls in order. */
function openFriends(scenario: Scenario, listLabels: ListLabels = () => []): Scenario {
  return {
    ...scenario,
    steps: async driver => {
      await scenario.steps?.(driver);
      for (const label of [driver.t('common.tabs.Friends'), ...listLabels(driver.t)]) {
        await driver.pressControl(label);
      }
    },
  };
}

/** Opens Friends as a member, after `changeFakes` has run. */
function openFriendsAfter(changeFakes: NonNullable<Scenario['configure']>): Scenario {
  return openFriends({
    ...MEMBER_SCENARIO,
    seed: context => MEMBER_SCENARIO.seed(context).then(() => changeFakes(context.services)),
  });
}

export const FRIEND_SCENARIOS: Scenarios = {
  friends: openFriends(NUDGE_SENT_SCENARIO),
  'friends-join': openFriends(GUEST_SCENARIO),
  'friends-join-invalid': openFriends(GUEST_SCENARIO, t => [t('friends.join.action')]),
  'friends-resume': openFriends({...MEMBER_SCENARIO, seed: seedStoredToken}),
  'friends-expired': openFriendsAfter(fakes => deleteProfile(getIdentity(fakes, MEMBER_NAME))),
  'friends-offline': openFriendsAfter(fakes => fakes.networkMonitor.setOnline(false)),
  'friends-unreachable': openFriendsAfter(fakes =>
    fakes.communityApi.setAvailability('unreachable'),
  ),
  'friends-unavailable': openFriends({
    ...GUEST_SCENARIO,
    configure: fakes => fakes.communityApi.setAvailability('notConfigured'),
  }),
  'friends-empty': openFriends(NEW_MEMBER_SCENARIO),
  'friends-mixed-scripts': openFriends({
    ...MEMBER_SCENARIO,
    configure: fakes => {
      createMemberProfile(fakes);
      MIXED_SCRIPT_NAMES.forEach((name, index) => createFriendProfile(fakes, name, 6 ** index));
      sendTestMessage(fakes, {from: 'فاطمة 99', prayer: 'asr'});
    },
  }),
  'friends-inbox': openFriends(MEMBER_SCENARIO, t => [t('friends.inboxSegment')]),
  'friends-inbox-empty': openFriends(NEW_MEMBER_SCENARIO, t => [t('friends.inboxSegment')]),
  'friends-add': openFriends(MEMBER_SCENARIO, t => [t('friends.add.title')]),
  'friends-add-invalid': openFriends(MEMBER_SCENARIO, t => [
    t('friends.add.title'),
    t('friends.add.action'),
  ]),
  'friends-nudge': openFriends(MEMBER_SCENARIO, t => [t('friends.nudge.title', {name: 'Bilal'})]),
  'friends-nudge-refused': openFriends(NUDGE_SENT_SCENARIO, t => [
    t('friends.nudge.sentLabel', {name: 'Yusuf', time: '15:19'}),
    t('friends.nudge.send'),
  ]),
  'friends-details': openFriends(MEMBER_SCENARIO, () => ['Maryam,']),
  'friends-remove': openFriends(MEMBER_SCENARIO, t => ['Idris,', t('friends.remove.action')]),
  'friends-achievement-sent': openFriends(MEMBER_SCENARIO, t => [
    t('common.tabs.Tracker'),
    t('common.share'),
    t('friends.send.action'),
  ]),
  'friends-profile': openFriends(MEMBER_SCENARIO, t => [t('friends.profile.title')]),
  'friends-rename': openFriends(MEMBER_SCENARIO, t => [
    t('friends.profile.title'),
    t('friends.profile.rename'),
  ]),
  'friends-new-code': openFriends(MEMBER_SCENARIO, t => [
    t('friends.profile.title'),
    t('friends.invite.replace'),
  ]),
  'friends-leave': openFriends(MEMBER_SCENARIO, t => [
    t('friends.profile.title'),
    t('friends.leave.hint'),
  ]),
};
