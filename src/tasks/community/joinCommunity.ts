import {hasErrorCode} from '../../domain/community/communityError';
import {parseDisplayName} from '../../domain/community/displayName';
import {createMembership, type Membership} from '../../domain/community/membership';
import type {AppContext} from '../appContext';
import {callServer} from './callServer';
import {loadCurrentStreak} from './publishStreak';

type JoinOptions = Pick<Membership, 'displayName' | 'showsStreak'>;

/** Stores the result of `fetchMembership`, where null means that the profile no longer exists. */
function startMembership(
  {stores}: AppContext,
  fetchMembership: () => Promise<Membership | null>,
): Promise<void> {
  return stores.communityMutexes.identity.runExclusive(async () => {
    if (stores.community.getData().membership === null) {
      const membership = await fetchMembership();
      stores.community.updateData(() => ({membership, isSessionExpired: membership === null}));
    }
  });
}

async function createProfile(context: AppContext, options: JoinOptions): Promise<Membership> {
  const {pushGateway, secureStorage, errorLog} = context.services;
  const displayName = parseDisplayName(options.displayName);
  const streak = options.showsStreak ? await loadCurrentStreak(context) : null;
  const pushToken = await pushGateway.register();
  const {token, userId, inviteCode} = await callServer(context, api =>
    api.createProfile({displayName, streak, pushToken}),
  );
  try {
    await secureStorage.setToken(token);
  } catch (error) {
    // Without its token, the user could never delete this profile.
    await callServer(context, api => api.deleteProfile(token)).catch(errorLog.recordError);
    throw error;
  }
  return createMembership({userId, displayName, inviteCode, showsStreak: options.showsStreak});
}

async function fetchProfile(context: AppContext, token: string): Promise<Membership> {
  const [{userId, displayName, inviteCode, streak}, {friends}, inbox] = await callServer(
    context,
    api => Promise.all([api.getProfile(token), api.listFriends(token), api.getInbox(token)]),
  );
  return {
    ...createMembership({userId, displayName, inviteCode, showsStreak: streak !== null}),
    friends,
    inbox,
  };
}

export function joinCommunity(context: AppContext, options: JoinOptions): Promise<void> {
  return startMembership(context, () => createProfile(context, options));
}

/** Continues with the profile whose token an earlier installation left in the keychain. */
export function resumeProfile(context: AppContext): Promise<void> {
  const {secureStorage} = context.services;
  return startMembership(context, async () => {
    const token = await secureStorage.getToken();
    try {
      return token === null ? null : await fetchProfile(context, token);
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHORIZED')) {
        throw error;
      }
      await secureStorage.deleteToken();
      await context.stores.queryClient.resetQueries();
      return null;
    }
  });
}
