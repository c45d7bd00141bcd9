import {differenceInHours} from 'date-fns/differenceInHours';
import {CommunityError} from '../../../src/domain/community/communityError';
import type {ApiSchemas} from '../../../src/services/communityApi';
import type {Account, RouteContext} from './database';
import {listMessages} from './messageRoutes';

const MAX_FRIEND_COUNT = 200;
const STREAK_LIFETIME_HOURS = 48;

function buildFriend({database, caller}: RouteContext, friend: Account): ApiSchemas['Friend'] {
  const {userId, displayName, streak} = friend.profile;
  const streakAgeHours = differenceInHours(database.clock.getNow(), friend.streakUpdatedAt);
  const lastMessage = listMessages(database, userId, caller.profile.userId).findLast(
    ({kind}) => kind === 'achievement',
  );
  return {
    userId,
    displayName,
    streak: streakAgeHours < STREAK_LIFETIME_HOURS ? streak : null,
    lastAchievement: lastMessage
      ? {
          body: lastMessage.body,
          achievement: lastMessage.achievement,
          createdAt: lastMessage.createdAt,
        }
      : null,
  };
}

export function listFriends(context: RouteContext): ApiSchemas['FriendList'] {
  const accounts = context.database.accounts.filter(({profile}) =>
    context.caller.friendIds.has(profile.userId),
  );
  return {friends: accounts.map(account => buildFriend(context, account))};
}

function createFriendship(caller: Account, friend: Account): void {
  if (caller.friendIds.size >= MAX_FRIEND_COUNT) {
    throw new CommunityError('FRIEND_LIMIT_REACHED');
  }
  if (friend.friendIds.size >= MAX_FRIEND_COUNT) {
    throw new CommunityError('OTHER_FRIEND_LIMIT_REACHED');
  }
  caller.friendIds.add(friend.profile.userId);
  friend.friendIds.add(caller.profile.userId);
}

export function addFriend(context: RouteContext, input: string): ApiSchemas['Friend'] {
  const {database, caller} = context;
  const inviteCode = input.replace(/[\s-]/g, '').toUpperCase();
  const friend = database.accounts.find(({profile}) => profile.inviteCode === inviteCode);
  if (!friend) {
    throw new CommunityError('UNKNOWN_INVITE_CODE');
  }
  if (friend === caller) {
    throw new CommunityError('OWN_INVITE_CODE');
  }
  if (!caller.friendIds.has(friend.profile.userId)) {
    createFriendship(caller, friend);
  }
  return buildFriend(context, friend);
}

export function removeFriend({database, caller}: RouteContext, friendId: string): void {
  const friend = database.accounts.find(({profile}) => profile.userId === friendId);
  friend?.friendIds.delete(caller.profile.userId);
  caller.friendIds.delete(friendId);
}
