import {CommunityError, hasErrorCode, isExpectedError} from '../../domain/community/communityError';
import type {CommunityApi} from '../../services/communityApi';
import type {AppContext} from '../appContext';

/** Sends `request` now or rejects; nothing is queued. Records whether the server answered. */
export async function callServer<Body>(
  {services, stores}: AppContext,
  request: (api: CommunityApi) => Promise<Body>,
): Promise<Body> {
  if (!services.networkMonitor.isOnline()) {
    throw new CommunityError('UNREACHABLE', 'The device is offline');
  }
  try {
    const body = await request(services.communityApi);
    stores.communityConnection.setState({isServerReachable: true});
    return body;
  } catch (error) {
    stores.communityConnection.setState({isServerReachable: !hasErrorCode(error, 'UNREACHABLE')});
    throw error;
  }
}

/** Logs `error` unless it is a refusal or a lost connection, which Friends shows as states. */
export function recordRequestFailure({services}: AppContext, error: unknown): void {
  if (!isExpectedError(error)) {
    services.errorLog.recordError(error);
  }
}
