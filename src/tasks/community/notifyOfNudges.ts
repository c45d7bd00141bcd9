import {isolateText} from '../../domain/community/isolateText';
import type {Message} from '../../domain/community/message';
import {findNudgeSlot, shouldNotifyOfNudge} from '../../domain/community/nudge';
import {getSlotStart} from '../../domain/prayerTimeline';
import {showFriendNotification} from '../alerts/showFriendNotification';
import type {AppContext} from '../appContext';
import {getTrackerHistory} from '../tracker/getTrackerHistory';
import {formatEarlyNudge, formatNudgeTitle} from './messageText';

async function notifyOfNudge(context: AppContext, message: Message): Promise<void> {
  const slot = findNudgeSlot(message);
  const history = getTrackerHistory(context);
  const calendar = context.stores.prayerCalendar.getState();
  const now = context.services.clock.getNow();
  if (!slot || !history || !calendar || !shouldNotifyOfNudge(slot, {calendar, history, now})) {
    return;
  }
  const locale = context.stores.locale.getState();
  const title =
    now < getSlotStart(calendar, slot)
      ? `${isolateText(message.fromDisplayName)}: ${formatEarlyNudge(locale, slot, calendar)}`
      : formatNudgeTitle(locale, message.fromDisplayName, slot);
  await showFriendNotification(context, {
    id: message.id,
    title,
    body: locale.t('friends.nudge.notificationBody'),
  });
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
