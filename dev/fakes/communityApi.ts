// PLACEHOLDER
import type {CommunityApi} from '../../src/services/communityApi';

export type FakeCommunityApi = CommunityApi;

export function createFakeCommunityApi(): FakeCommunityApi {
  return {};
}
