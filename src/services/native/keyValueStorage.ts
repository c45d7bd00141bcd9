import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../keyValueStorage';

const DATABASE_NAME = 'awwab';

export function createNativeKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
