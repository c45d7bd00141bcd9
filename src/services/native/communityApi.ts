import {Platform} from 'react-native';
import {CONFIG} from '../../config';
import {createHttpCommunityApi} from '../api/httpCommunityApi';
import type {CommunityApi} from '../communityApi';

export function createNativeCommunityApi(): CommunityApi {
  return createHttpCommunityApi(
    __DEV__ ? Platform.select(CONFIG.debugApiUrls) : CONFIG.releaseApiUrl,
  );
}
