/** The keychain entry that holds the Friends token. On iOS it outlives a reinstall. */
export interface SecureStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
