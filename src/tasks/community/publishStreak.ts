import {isStreakPublishDue} from '../../domain/community/requestTiming';
import {calculateStreaks} from '../../domain/tracker/streaks';
import type {ApiSchemas} from '../../services/communityApi';
import type {AppContext} from '../appContext';
import {getTrackerHistory} from '../tracker/getTrackerHistory';
import {openSession, type Session} from './session';

/** Returns undefined if a part of the history is unreadable: the rest could give too short a streak. */
export async function loadCurrentStreak(context: AppContext): Promise<number | undefined> {
  const {prayerLogs} = context.stores;
  await prayerLogs.load();
  const history = getTrackerHistory(context);
  const isLoaded = prayerLogs.getState().status === 'ready';
  return history && isLoaded ? calculateStreaks(history).current : undefined;
}

/** Also stores the server's name and invite code, which an edit that timed out may have changed. */
async function syncProfile(
  session: Session,
  changes: ApiSchemas['UpdateProfileRequest'],
): Promise<void> {
  const previous = session.getMembership();
  const {displayName, inviteCode} = await session.sendRequest((api, token) =>
    api.updateProfile(token, changes),
  );
  const current = session.getMembership();
  // An edit that the user made during the request is newer than this response.
  if (current.displayName === previous.displayName && current.inviteCode === previous.inviteCode) {
    session.updateMembership(() => ({displayName, inviteCode}));
  }
}

/** Uploads the streak, changed or not, with the push token. */
export function publishStreakIfDue(context: AppContext, session: Session): Promise<void> {
  const {services, stores} = context;
  return stores.communityMutexes.streak.runExclusive(async () => {
    const now = services.clock.getNow();
    const {showsStreak, streakPublishedAt} = session.getMembership();
    if (!isStreakPublishDue(streakPublishedAt, now)) {
      return;
    }
    const streak = showsStreak ? await loadCurrentStreak(context) : null;
    if (streak !== undefined) {
      const pushToken = await services.pushGateway.register();
      await syncProfile(session, {streak, pushToken});
      session.updateMembership(() => ({streakPublishedAt: now.getTime()}));
    }
  });
}

export function setStreakVisibility(context: AppContext, showsStreak: boolean): Promise<void> {
  const session = openSession(context);
  // An upload in progress must not reach the server after the streak is hidden.
  return context.stores.communityMutexes.streak.runExclusive(async () => {
    const streak = showsStreak ? await loadCurrentStreak(context) : null;
    await session.sendRequest((api, token) => api.updateProfile(token, {streak}));
    session.updateMembership(() => ({showsStreak}));
  });
}
