import type {Friend} from '../../domain/community/friend';
import {parseInviteCode} from '../../domain/community/inviteCode';
import {removeMessagesFrom} from '../../domain/community/message';
import type {AppContext} from '../appContext';
import {openSession, type Session} from './session';

export async function addFriend(
  context: AppContext,
  input: string,
): Promise<{friend: Friend; isNew: boolean}> {
  const session = openSession(context);
  const inviteCode = parseInviteCode(input);
  const friend = await session.sendRequest((api, token) => api.addFriend(token, inviteCode));
  const isNew = !session.getMembership().friends.some(({userId}) => userId === friend.userId);
  if (isNew) {
    session.updateMembership(({friends}) => ({friends: [...friends, friend]}));
  }
  return {friend, isNew};
}

export function removeCachedFriend(session: Session, friendId: string): void {
  session.updateMembership(({friends, inbox}) => ({
    friends: friends.filter(({userId}) => userId !== friendId),
    inbox: removeMessagesFrom(inbox, friendId),
  }));
}

export async function removeFriend(context: AppContext, friendId: string): Promise<void> {
  const session = openSession(context);
  await session.sendRequest((api, token) => api.removeFriend(token, friendId));
  removeCachedFriend(session, friendId);
}
