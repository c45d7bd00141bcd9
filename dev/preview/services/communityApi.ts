// PLACEHOLDER
import type {CommunityApi} from '../../../src/services/communityApi';

/** The real HTTP client, addressed to the server that `npm run dev` starts on PORT. */
export function createPreviewCommunityApi(): CommunityApi {
  return {};
}
