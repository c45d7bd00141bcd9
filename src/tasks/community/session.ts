import {CommunityError, hasErrorCode} from '../../domain/community/communityError';
import type {Membership} from '../../domain/community/membership';
import type {CommunityApi} from '../../services/communityApi';
import type {AppContext} from '../appContext';
import {callServer} from './callServer';
import {expireSession} from './leaveCommunity';

/**
 * One task's access to the joined profile. Once the user has left that profile, every method
 * throws UNAUTHORIZED, so a response that arrives late cannot write anything back.
 */
export interface Session {
  getMembership: () => Membership;
  updateMembership: (getChanges: (membership: Membership) => Partial<Membership>) => void;
  sendRequest: <Body>(
    request: (api: CommunityApi, token: string) => Promise<Body>,
  ) => Promise<Body>;
}

/** Requires a loaded `community` store. */
export function openSession(context: AppContext): Session {
  const {community} = context.stores;
  const sessionUserId = community.getData().membership?.userId;

  function getMembership(): Membership {
    const {membership} = community.getData();
    if (!membership || membership.userId !== sessionUserId) {
      throw new CommunityError('UNAUTHORIZED', 'The membership has ended');
    }
    return membership;
  }

  return {
    getMembership,
    updateMembership: getChanges => {
      const membership = getMembership();
      community.updateData(data => ({
        ...data,
        membership: {...membership, ...getChanges(membership)},
      }));
    },
    sendRequest: async request => {
      const token = await context.services.secureStorage.getToken();
      const {userId} = getMembership();
      try {
        if (token === null) {
          throw new CommunityError('UNAUTHORIZED', 'The keychain holds no token');
        }
        return await callServer(context, api => request(api, token));
      } catch (error) {
        if (hasErrorCode(error, 'UNAUTHORIZED')) {
          await expireSession(context, userId);
        }
        throw error;
      }
    },
  };
}
