export interface SharedFile {
  uri: string;
  mimeType: string;
}

/** Each method resolves when the user shares or cancels, and rejects only on failure. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}
