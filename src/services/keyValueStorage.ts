export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getItem: (key: string) => Promise<string | null>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  clear: () => Promise<void>;
}
