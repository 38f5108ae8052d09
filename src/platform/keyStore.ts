/** Holds the database key in the Keychain or Keystore. */
export interface KeyStore {
  /** Resolves with null if no key is stored. Android also resolves with null on a Keystore error. */
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
  /** Resolves if no key is stored. */
  deleteKey(): Promise<void>;
}
