import type { KeyStore } from '../../src/platform/keyStore';

export class FakeKeyStore implements KeyStore {
  key: string | null = null;
  /** iOS rejects when the Keychain fails; Android reports an absent key. */
  failureMode: 'none' | 'rejects' | 'readsNull' = 'none';

  onChange?: () => void;

  async readKey(): Promise<string | null> {
    if (this.failureMode === 'rejects') {
      throw new Error('Keychain status -25308');
    }
    return this.failureMode === 'readsNull' ? null : this.key;
  }

  async writeKey(key: string): Promise<void> {
    this.key = key;
    this.onChange?.();
  }

  async deleteKey(): Promise<void> {
    this.key = null;
    this.onChange?.();
  }
}
