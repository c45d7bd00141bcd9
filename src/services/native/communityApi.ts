// PLACEHOLDER
import type {CommunityApi} from '../communityApi';

export function createNativeCommunityApi(): CommunityApi {
  return {};
}
