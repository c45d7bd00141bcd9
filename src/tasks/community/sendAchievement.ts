import type {Achievement} from '../../domain/achievement';
import {listPendingRecipients, listRecentAchievements} from '../../domain/community/membership';
import type {AppContext} from '../appContext';
import {recordRequestFailure} from './callServer';
import {BODY_LOCALE, formatAchievement} from './messageText';
import {sendInBatches} from './sendInBatches';
import {sendMessage} from './sendMessage';
import {openSession} from './session';

interface DeliveryReport {
  /** Includes the friends whom an earlier call reached. */
  deliveredCount: number;
  friendCount: number;
}

/** Sends `achievement` to each friend who does not have it yet. Rejects if every request fails. */
export function sendAchievement(
  context: AppContext,
  achievement: Achievement,
): Promise<DeliveryReport> {
  const session = openSession(context);
  const body = formatAchievement(BODY_LOCALE, achievement);
  const now = context.services.clock.getNow();
  const listPendingIds = (): string[] =>
    listPendingRecipients(session.getMembership(), achievement, now).map(({userId}) => userId);

  return context.stores.communityMutexes.achievement.runExclusive(async () => {
    const {succeededIds, errors} = await sendInBatches(listPendingIds(), toId =>
      sendMessage(session, {toId, kind: 'achievement', achievement, body}),
    );
    if (succeededIds.length === 0 && errors.length > 0) {
      throw errors[0];
    }
    errors.forEach(error => recordRequestFailure(context, error));
    session.updateMembership(membership => ({
      sentAchievements: [
        ...listRecentAchievements(membership, now),
        {...achievement, recipientIds: succeededIds, sentAt: now.getTime()},
      ],
    }));
    const friendCount = session.getMembership().friends.length;
    return {deliveredCount: friendCount - listPendingIds().length, friendCount};
  });
}
