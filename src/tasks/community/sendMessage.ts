import {hasErrorCode} from '../../domain/community/communityError';
import type {Message} from '../../domain/community/message';
import {addSentNudge} from '../../domain/community/sentNudges';
import type {PrayerSlot} from '../../domain/prayerSlot';
import type {ApiSchemas} from '../../services/communityApi';
import type {AppContext} from '../appContext';
import {removeCachedFriend} from './editFriends';
import {BODY_LOCALE, formatNudge} from './messageText';
import {openSession, type Session} from './session';

export async function sendMessage(
  session: Session,
  request: ApiSchemas['SendMessageRequest'],
): Promise<Message> {
  try {
    return await session.sendRequest((api, token) => api.sendMessage(token, request));
  } catch (error) {
    if (hasErrorCode(error, 'NOT_FRIENDS')) {
      removeCachedFriend(session, request.toId);
    }
    throw error;
  }
}

export async function sendNudge(
  context: AppContext,
  toId: string,
  slot: PrayerSlot,
): Promise<void> {
  const session = openSession(context);
  const body = formatNudge(BODY_LOCALE, slot);
  await sendMessage(session, {toId, kind: 'nudge', body, ...slot});
  const sentAt = context.services.clock.getNow().getTime();
  session.updateMembership(({sentNudges}) => ({
    sentNudges: addSentNudge(sentNudges, {...slot, toId, sentAt}),
  }));
}
