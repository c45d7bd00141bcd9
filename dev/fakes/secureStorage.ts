// PLACEHOLDER
import type {SecureStorage} from '../../src/services/secureStorage';
import type {TextStore} from './textStore';

export type FakeSecureStorage = SecureStorage;

export const createFakeSecureStorage: (entries: TextStore) => FakeSecureStorage = () => ({});
