import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {createNativeDocumentStore} from './documentStore';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  types: {},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/app/Caches', DocumentDir: '/app/Documents'},
  FileSystem: {
    ls: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const MAX_BYTES = 100;
const {pickTextFile, writeCachedFile, clearCachedFiles} = createNativeDocumentStore();

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{uri: 'content://backup', size: MAX_BYTES}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///app/Caches/a%20b'}]);
  FileSystem.stat.mockResolvedValue({size: MAX_BYTES});
  FileSystem.readFile.mockResolvedValue('{}');
});

test('a file of exactly the limit is read', async () => {
  expect(await pickTextFile(MAX_BYTES)).toEqual({status: 'read', text: '{}'});
});

test('a larger file is refused before it is copied', async () => {
  expect(await pickTextFile(MAX_BYTES - 1)).toEqual({status: 'tooLarge'});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('a larger file with no reported size is refused before it is read', async () => {
  pick.mockResolvedValue([{uri: 'content://backup', size: null}]);

  expect(await pickTextFile(MAX_BYTES - 1)).toEqual({status: 'tooLarge'});
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

test('the copy is deleted even if reading it fails', async () => {
  FileSystem.readFile.mockRejectedValue(new Error('EIO'));

  await expect(pickTextFile(MAX_BYTES)).rejects.toThrow('EIO');
  expect(FileSystem.unlink).toHaveBeenCalledWith('/app/Caches/a b');
});

test('a failed copy rejects with its cause', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(pickTextFile(MAX_BYTES)).rejects.toThrow('ENOSPC');
});

test('cancelling resolves with null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickTextFile(MAX_BYTES)).toBeNull();
});

test('a written file is addressed by a file URI in the cache', async () => {
  expect(await writeCachedFile('backup.json', '{}')).toBe('file:///app/Caches/backup.json');
  expect(FileSystem.writeFile).toHaveBeenCalledWith('/app/Caches/backup.json', '{}');
});

test.each([
  ['ios', ['/app/Caches/entry', '/app/tmp/entry']],
  ['android', ['/app/Caches/entry']],
])('clearing on %s deletes %j', async (platform, expectedPaths) => {
  jest.replaceProperty(Platform, 'OS', platform);
  FileSystem.ls.mockResolvedValue(['entry']);
  await clearCachedFiles();

  expect(FileSystem.unlink.mock.calls.flat()).toEqual(expectedPaths);
});
