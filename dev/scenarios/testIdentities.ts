import {subMinutes} from 'date-fns/subMinutes';
import type {ApiSchemas} from '../../src/services/communityApi';
import {resumeProfile} from '../../src/tasks/community/joinCommunity';
import {sendNudge} from '../../src/tasks/community/sendMessage';
import type {FakeServices} from '../fakes';
import type {RouteContext} from '../fakes/communityServer/database';
import {addFriend} from '../fakes/communityServer/friendRoutes';
import {markMessageRead, sendMessage} from '../fakes/communityServer/messageRoutes';
import {createProfile} from '../fakes/communityServer/profileRoutes';
import type {Scenario, ScenarioContext} from './scenario';
import {seedEstablishedUser} from './seeds';

/** The app's user on the fake server. */
export const MEMBER_NAME = 'Amina';

const STREAKS_BY_FRIEND = {Maryam: 40, Yusuf: 7, Bilal: 12, Hafsa: 3, Idris: null};

interface TestMessage extends Pick<ApiSchemas['SendMessageRequest'], 'prayer' | 'achievement'> {
  from: string;
  to?: string;
  ageMin?: number;
  isRead?: boolean;
}

const MESSAGES: TestMessage[] = [
  {from: 'Hafsa', achievement: {type: 'streak', value: 3}, ageMin: 4400, isRead: true},
  {from: 'Bilal', achievement: {type: 'lessons', value: 10}, ageMin: 1700, isRead: true},
  {from: 'Yusuf', prayer: 'fajr', ageMin: 530, isRead: true},
  {from: 'Yusuf', achievement: {type: 'onTimeRate', value: 100}, ageMin: 320, isRead: true},
  {from: 'Maryam', achievement: {type: 'streak', value: 40}, ageMin: 130},
  {from: 'Maryam', prayer: 'asr', ageMin: 4},
];

/** Returns the context for calling the fake server's routes as `displayName`. */
export function getIdentity({communityApi}: FakeServices, displayName: string): RouteContext {
  const {database} = communityApi;
  const caller = database.accounts.find(({profile}) => profile.displayName === displayName);
  if (!caller) {
    throw new Error(`The fake server has no profile with displayName "${displayName}"`);
  }
  return {database, caller};
}

export function createMemberProfile({communityApi}: FakeServices): void {
  createProfile(communityApi.database, {displayName: MEMBER_NAME, streak: 0});
}

export function createFriendProfile(
  fakes: FakeServices,
  displayName: string,
  streak: number | null = null,
): void {
  const {inviteCode} = createProfile(fakes.communityApi.database, {displayName, streak});
  addFriend(getIdentity(fakes, MEMBER_NAME), inviteCode);
}

export function sendTestMessage(
  fakes: FakeServices,
  {from, to = MEMBER_NAME, ageMin = 0, isRead = false, ...content}: TestMessage,
): void {
  const recipient = getIdentity(fakes, to);
  const message = sendMessage(getIdentity(fakes, from), {
    ...content,
    toId: recipient.caller.profile.userId,
    kind: content.prayer ? 'nudge' : 'achievement',
  });
  message.createdAt = subMinutes(message.createdAt, ageMin).toISOString();
  if (isRead) {
    markMessageRead(recipient, message.id);
  }
}

function createCommunity(fakes: FakeServices): void {
  createMemberProfile(fakes);
  Object.entries(STREAKS_BY_FRIEND).forEach(([name, streak]) =>
    createFriendProfile(fakes, name, streak),
  );
  MESSAGES.forEach(message => sendTestMessage(fakes, message));
}

function clearRequestLog({communityApi}: FakeServices): void {
  communityApi.requests.setState([], true);
}

/** An established user whose keychain holds the member's token, as after an iOS reinstall. */
export async function seedStoredToken(context: ScenarioContext): Promise<void> {
  const {services} = context;
  seedEstablishedUser(context);
  await services.secureStorage.setToken(getIdentity(services, MEMBER_NAME).caller.token);
}

export async function seedAsrNudge(context: ScenarioContext, displayName: string): Promise<void> {
  const {userId} = getIdentity(context.services, displayName).caller.profile;
  const date = context.services.clock.getNow().toISOString().slice(0, 10);
  await sendNudge(context, userId, {date, prayer: 'asr'});
  clearRequestLog(context.services);
}

/** A member of the fake server with five friends and two unread messages. */
export const MEMBER_SCENARIO = {
  configure: createCommunity,
  seed: async context => {
    await seedStoredToken(context);
    await resumeProfile(context);
    clearRequestLog(context.services);
  },
} satisfies Scenario;
