import {hasErrorCode} from '../../domain/community/communityError';
import type {AppContext} from '../appContext';
import {callServer, recordRequestFailure} from './callServer';

async function clearIdentity(
  {services, stores}: AppContext,
  {isSessionExpired}: {isSessionExpired: boolean},
): Promise<void> {
  await services.secureStorage.deleteToken();
  await stores.community.load();
  stores.community.updateData(() => ({membership: null, isSessionExpired}));
  stores.communityConnection.setState({isServerReachable: true});
  await stores.queryClient.resetQueries();
  await stores.persistence.flushWrites();
  await services.backgroundFetch.stop().catch(services.errorLog.recordError);
}

/** Returns true if the server confirms that the profile no longer exists. */
async function deleteRemoteProfile(context: AppContext, token: string): Promise<boolean> {
  try {
    await callServer(context, api => api.deleteProfile(token));
    return true;
  } catch (error) {
    recordRequestFailure(context, error);
    return hasErrorCode(error, 'UNAUTHORIZED');
  }
}

/**
 * Deletes the remote profile, if there is one, and then the token and the cached lists.
 * On `unreachable` nothing was deleted from the phone. Rejects only if the keychain fails.
 */
export function leaveCommunity(context: AppContext): Promise<'deleted' | 'unreachable'> {
  return context.stores.communityMutexes.identity.runExclusive(async () => {
    const token = await context.services.secureStorage.getToken();
    if (token !== null && !(await deleteRemoteProfile(context, token))) {
      return 'unreachable';
    }
    await clearIdentity(context, {isSessionExpired: false});
    return 'deleted';
  });
}

/** Deletes the token and the cached lists without a request. The remote profile remains. */
export function deleteLocalIdentity(context: AppContext): Promise<void> {
  return context.stores.communityMutexes.identity.runExclusive(() =>
    clearIdentity(context, {isSessionExpired: false}),
  );
}

/** Returns to Join with an explanation, unless the user has already left the profile `userId`. */
export function expireSession(context: AppContext, userId: string): Promise<void> {
  const {community, communityMutexes} = context.stores;
  return communityMutexes.identity.runExclusive(async () => {
    if (community.getData().membership?.userId === userId) {
      await clearIdentity(context, {isSessionExpired: true});
    }
  });
}
