import {replaceEqualDeep} from '@tanstack/react-query';
import {isNearPrayerTime} from '../../domain/community/requestTiming';
import {loadEssentialStores} from '../../store/loading';
import type {AppContext} from '../appContext';
import {recordRequestFailure} from './callServer';
import {notifyOfNudges} from './notifyOfNudges';
import {publishStreakIfDue} from './publishStreak';
import {openSession, type Session} from './session';

async function refreshLists(context: AppContext, session: Session): Promise<void> {
  const previous = session.getMembership();
  const [{friends}, inbox] = await session.sendRequest((api, token) =>
    Promise.all([api.listFriends(token), api.getInbox(token)]),
  );
  const current = session.getMembership();
  // A change that the user made during the request is newer than this response.
  if (current.friends === previous.friends && current.inbox === previous.inbox) {
    session.updateMembership(() => ({friends: replaceEqualDeep(current.friends, friends), inbox}));
    await notifyOfNudges(context, inbox.messages, previous.inbox.messages);
  }
}

/** Fetches both lists and uploads the streak if due. Does nothing before joining. Never rejects. */
export async function syncCommunity(context: AppContext): Promise<void> {
  const {community, communityMutexes} = context.stores;
  await community.load();
  if (community.getData().membership === null) {
    return;
  }
  const session = openSession(context);
  try {
    await communityMutexes.sync.runExclusive(() => refreshLists(context, session));
    await publishStreakIfDue(context, session);
  } catch (error) {
    recordRequestFailure(context, error);
  }
}

/** The sync that the user did not ask for. It is skipped around prayer times and alerts. */
export async function syncAutomatically(context: AppContext): Promise<void> {
  const {services, stores} = context;
  await stores.alertSettings.load();
  const calendar = stores.prayerCalendar.getState();
  const options = {
    alertSettings: stores.alertSettings.getData(),
    jitter: stores.communityConnection.getState().timingJitter,
  };
  if (calendar && !isNearPrayerTime(calendar, services.clock.getNow(), options)) {
    await syncCommunity(context);
  }
}

export async function syncInBackground(context: AppContext): Promise<void> {
  await loadEssentialStores(context.stores);
  await syncAutomatically(context);
  await context.stores.persistence.flushWrites();
}
