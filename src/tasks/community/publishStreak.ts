import {isStreakPublishDue} from '../../domain/community/requestTiming';
import {calculateStreaks} from '../../domain/tracker/streaks';
import type {AppContext} from '../appContext';
import {getTrackerHistory} from '../tracker/getTrackerHistory';
import {openSession, type Session} from './session';

/** Returns undefined until the whole history is loaded: a part of it would give too short a streak. */
export function findCurrentStreak(context: AppContext): number | undefined {
  const history = getTrackerHistory(context);
  const isLoaded = context.stores.prayerLogs.getState().status === 'ready';
  return history && isLoaded ? calculateStreaks(history).current : undefined;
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
    await stores.prayerLogs.load();
    const streak = showsStreak ? findCurrentStreak(context) : null;
    if (streak !== undefined) {
      const pushToken = await services.pushGateway.register();
      await session.sendRequest((api, token) => api.updateProfile(token, {streak, pushToken}));
      session.updateMembership(() => ({streakPublishedAt: now.getTime()}));
    }
  });
}

export function setStreakVisibility(context: AppContext, showsStreak: boolean): Promise<void> {
  const session = openSession(context);
  // An upload in progress must not reach the server after the streak is hidden.
  return context.stores.communityMutexes.streak.runExclusive(async () => {
    const streak = showsStreak ? findCurrentStreak(context) : null;
    await session.sendRequest((api, token) => api.updateProfile(token, {streak}));
    session.updateMembership(() => ({showsStreak}));
  });
}
