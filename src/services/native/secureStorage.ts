// PLACEHOLDER
import type {SecureStorage} from '../secureStorage';

export function createNativeSecureStorage(): SecureStorage {
  return {};
}
