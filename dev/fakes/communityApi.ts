import {CommunityError} from '../../src/domain/community/communityError';
import type {CommunityApi} from '../../src/services/communityApi';
import {authenticateToken, type FakeDatabase, type RouteContext} from './communityServer/database';
import {addFriend, listFriends, removeFriend} from './communityServer/friendRoutes';
import {getInbox, markMessageRead, sendMessage} from './communityServer/messageRoutes';
import {
  createProfile,
  deleteProfile,
  getProfile,
  replaceInviteCode,
  updateProfile,
} from './communityServer/profileRoutes';
import {createRecorder, type Recorder} from './recorder';

type Availability = 'available' | 'unreachable' | 'notConfigured';

/** An in-memory Friends server. `communityApi.test.ts` holds it to the real server's contract. */
export interface FakeCommunityApi extends CommunityApi {
  database: FakeDatabase;
  /** The operation name of every request. */
  requests: Recorder<string>;
  setAvailability: (availability: Availability) => void;
  /** Delays the response of each later request until the returned function is called. */
  holdResponses: () => () => void;
}

export function createFakeCommunityApi(clock: FakeDatabase['clock']): FakeCommunityApi {
  const database: FakeDatabase = {clock, accounts: [], messages: [], lastSerialNumber: 0};
  const requests = createRecorder<string>();
  let availability: Availability = 'available';
  let responsesReleased = Promise.resolve();

  async function handleRequest<Body>(operation: string, getBody: () => Body): Promise<Body> {
    requests.append(operation);
    if (availability !== 'available') {
      throw new CommunityError('UNREACHABLE');
    }
    try {
      return getBody();
    } finally {
      await responsesReleased;
    }
  }

  function requireToken<Args extends unknown[], Body>(
    route: (context: RouteContext, ...args: Args) => Body,
  ): (token: string, ...args: Args) => Promise<Body> {
    return (token, ...args) =>
      handleRequest(route.name, () => route(authenticateToken(database, token), ...args));
  }

  return {
    database,
    requests,
    setAvailability: nextAvailability => {
      availability = nextAvailability;
    },
    holdResponses: () => {
      let releaseResponses: () => void;
      responsesReleased = new Promise(resolve => {
        releaseResponses = resolve;
      });
      return () => releaseResponses();
    },
    isConfigured: () => availability !== 'notConfigured',
    createProfile: request =>
      handleRequest(createProfile.name, () => createProfile(database, request)),
    getProfile: requireToken(getProfile),
    updateProfile: requireToken(updateProfile),
    replaceInviteCode: requireToken(replaceInviteCode),
    deleteProfile: requireToken(deleteProfile),
    listFriends: requireToken(listFriends),
    addFriend: requireToken(addFriend),
    removeFriend: requireToken(removeFriend),
    sendMessage: requireToken(sendMessage),
    getInbox: requireToken(getInbox),
    markMessageRead: requireToken(markMessageRead),
  };
}
