import {createHttpCommunityApi} from '../../../src/services/api/httpCommunityApi';
import type {CommunityApi} from '../../../src/services/communityApi';

/** The real HTTP client. `servePreview.js` writes the server's address into the page. */
export function createPreviewCommunityApi(): CommunityApi {
  const apiUrlTag = document.querySelector<HTMLMetaElement>('meta[name="api-url"]');
  return createHttpCommunityApi(apiUrlTag?.content ?? null);
}
