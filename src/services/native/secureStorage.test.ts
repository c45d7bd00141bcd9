import * as Keychain from 'react-native-keychain';
import {createNativeSecureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuthentication'},
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      entries.set(service, {username, password}),
    ),
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});

const storage = createNativeSecureStorage();

test('returns the stored token', async () => {
  await storage.setToken('secret');
  expect(await storage.getToken()).toBe('secret');
});

test('returns null after the token is deleted', async () => {
  await storage.setToken('secret');
  await storage.deleteToken();
  expect(await storage.getToken()).toBeNull();
});

test('keeps the token readable while the phone is locked', async () => {
  await storage.setToken('secret');
  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'afterFirstUnlock',
    storage: 'noAuthentication',
  });
});

test('rejects when the keychain declines the write', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(storage.setToken('secret')).rejects.toThrow('returned false');
});
