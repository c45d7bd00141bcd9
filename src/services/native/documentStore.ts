import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import type {DocumentStore, PickedFile} from '../documentStore';

const FILE_SCHEME = 'file://';
const COPY_FILE_NAME = 'picked-file';

/** Resolves with the path of the copy. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace(FILE_SCHEME, ''));
}

/** Some Android providers report no size, so the copy is measured before it is read. */
async function readThroughCopy(uri: string, maxBytes: number): Promise<PickedFile> {
  const path = await copyToCache(uri);
  try {
    const {size} = await FileSystem.stat(path);
    return size > maxBytes
      ? {status: 'tooLarge'}
      : {status: 'read', text: await FileSystem.readFile(path)};
  } finally {
    await FileSystem.unlink(path);
  }
}

async function pickTextFile(maxBytes: number): Promise<PickedFile | null> {
  // Android providers disagree on the MIME type of a JSON file, so a filter could hide it.
  const type = Platform.OS === 'ios' ? [types.json, types.plainText] : types.allFiles;
  try {
    const [{uri, size}] = await pick({type});
    return size !== null && size > maxBytes
      ? {status: 'tooLarge'}
      : await readThroughCopy(uri, maxBytes);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function writeCachedFile(fileName: string, text: string): Promise<string> {
  const path = `${Dirs.CacheDir}/${fileName}`;
  await FileSystem.writeFile(path, text);
  return FILE_SCHEME + path;
}

async function emptyDirectory(directory: string): Promise<void> {
  const names = await FileSystem.ls(directory);
  await Promise.all(names.map(name => FileSystem.unlink(`${directory}/${name}`)));
}

async function clearCachedFiles(): Promise<void> {
  // On iOS the picker and view-shot write to tmp, a sibling of Documents that `Dirs` does not list.
  const temporaryDirectories =
    Platform.OS === 'ios' ? [Dirs.DocumentDir.replace(/[^/]+$/, 'tmp')] : [];
  await Promise.all([Dirs.CacheDir, ...temporaryDirectories].map(emptyDirectory));
}

export function createNativeDocumentStore(): DocumentStore {
  return {pickTextFile, writeCachedFile, clearCachedFiles};
}
