import type {SecureStorage} from '../../src/services/secureStorage';
import type {TextStore} from './textStore';

const TOKEN_KEY = 'token';

export function createFakeSecureStorage(entries: TextStore): SecureStorage {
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
