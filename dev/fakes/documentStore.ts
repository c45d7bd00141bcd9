import type {DocumentStore, PickedFile} from '../../src/services/documentStore';

interface FakeFile {
  text: string;
  /** Defaults to the length of `text`. */
  sizeBytes?: number;
}

export interface FakeDocumentStore extends DocumentStore {
  /** The text of each cached file, by URI. */
  cachedFiles: Map<string, string>;
  /** Sets the file that the user picks. With null, which is the default, the user cancels. */
  setPickedFile: (file: FakeFile | null) => void;
}

function readFile({text, sizeBytes = text.length}: FakeFile, maxBytes: number): PickedFile {
  return sizeBytes > maxBytes ? {status: 'tooLarge'} : {status: 'read', text};
}

export function createFakeDocumentStore(): FakeDocumentStore {
  const cachedFiles = new Map<string, string>();
  let pickedFile: FakeFile | null = null;

  return {
    cachedFiles,
    setPickedFile: file => {
      pickedFile = file;
    },
    pickTextFile: maxBytes => Promise.resolve(pickedFile && readFile(pickedFile, maxBytes)),
    writeCachedFile: (fileName, text) => {
      const uri = `file:///cache/${fileName}`;
      cachedFiles.set(uri, text);
      return Promise.resolve(uri);
    },
    clearCachedFiles: () => {
      cachedFiles.clear();
      return Promise.resolve();
    },
  };
}
