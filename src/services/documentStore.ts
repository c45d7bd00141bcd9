export type PickedFile = {status: 'read'; text: string} | {status: 'tooLarge'};

export interface DocumentStore {
  /** Resolves with null if the user cancels. A file of more than `maxBytes` is not read. */
  pickTextFile: (maxBytes: number) => Promise<PickedFile | null>;
  /** Writes `text` as UTF-8, and resolves with a URI for `ShareSheet.shareFile`. */
  writeCachedFile: (fileName: string, text: string) => Promise<string>;
  /** Deletes every cached and temporary file: exports, picked copies and captured images. */
  clearCachedFiles: () => Promise<void>;
}
