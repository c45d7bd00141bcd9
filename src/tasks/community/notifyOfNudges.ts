import type {Message} from '../../domain/community/message';
import {findNudgeSlot, shouldNotifyOfNudge} from '../../domain/community/nudge';
import {showFriendNotification} from '../alerts/showFriendNotification';
import type {AppContext} from '../appContext';
import {getTrackerHistory} from '../tracker/getTrackerHistory';
import {formatNudgeTitle} from './messageText';

async function notifyOfNudge(context: AppContext, message: Message): Promise<void> {
  const slot = findNudgeSlot(message);
  const history = getTrackerHistory(context);
  if (slot && history && shouldNotifyOfNudge(slot, history)) {
    const locale = context.stores.locale.getState();
    await showFriendNotification(context, {
      id: message.id,
      title: formatNudgeTitle(locale, message.fromDisplayName, slot),
      body: locale.t('friends.nudge.notificationBody'),
    });
  }
}

/** Raises a notification for each unread nudge in `messages` that `knownMessages` lacks. */
export async function notifyOfNudges(
  context: AppContext,
  messages: Message[],
  knownMessages: Message[],
): Promise<void> {
  const knownIds = new Set(knownMessages.map(({id}) => id));
  const newMessages = messages.filter(({id, readAt}) => readAt === null && !knownIds.has(id));
  await Promise.all(newMessages.map(message => notifyOfNudge(context, message)));
}
