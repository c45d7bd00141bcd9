import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from '../secureStorage';

const ENTRY = {service: 'awwab.community'};
const ACCOUNT_NAME = 'token';

export function createNativeSecureStorage(): SecureStorage {
  return {
    getToken: async () => {
      const credentials = await getGenericPassword(ENTRY);
      return credentials ? credentials.password : null;
    },
    setToken: async token => {
      const result = await setGenericPassword(ACCOUNT_NAME, token, {
        ...ENTRY,
        // Background fetch reads the token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for service "${ENTRY.service}"`);
      }
    },
    deleteToken: async () => {
      await resetGenericPassword(ENTRY);
    },
  };
}
