import {CONFIG} from '../../config';
import {createHttpCommunityApi} from '../api/httpCommunityApi';
import {createNativeCommunityApi} from './communityApi';

jest.mock('../api/httpCommunityApi', () => ({createHttpCommunityApi: jest.fn()}));

afterEach(() => jest.restoreAllMocks());

test("uses the development machine's server in a debug build", () => {
  createNativeCommunityApi();
  expect(createHttpCommunityApi).toHaveBeenLastCalledWith('http://localhost:3000');
});

test('uses only the configured address in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  createNativeCommunityApi();
  expect(createHttpCommunityApi).toHaveBeenLastCalledWith(CONFIG.releaseApiUrl);
});
