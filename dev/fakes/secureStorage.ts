import type {SecureStorage} from '../../src/services/secureStorage';
import type {TextStore} from './textStore';

const TOKEN_KEY = 'token';

export type FakeSecureStorage = SecureStorage;

export function createFakeSecureStorage(entries: TextStore): FakeSecureStorage {
  return {
    getToken: () => Promise.resolve(entries.get(TOKEN_KEY) ?? null),
    setToken: token => {
      entries.set(TOKEN_KEY, token);
      return Promise.resolve();
    },
    deleteToken: () => {
      entries.delete(TOKEN_KEY);
      return Promise.resolve();
    },
  };
}
