import { keyStore } from '../../src/platform/phone/keyStore';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  removeItem: jest.fn(),
}));

const { getItem, removeItem } = jest.requireMock<Record<string, jest.Mock>>(
  'react-native-encrypted-storage',
);

const ITEM_NOT_FOUND_ERROR = { code: '-25300' };
const KEYCHAIN_LOCKED_ERROR = { code: '-25308' };

describe('keyStore', () => {
  it('reads a missing item as null', async () => {
    getItem.mockResolvedValue(undefined);
    expect(await keyStore.readKey()).toBeNull();
  });

  it('rejects a read from a locked Keychain', async () => {
    getItem.mockRejectedValue(KEYCHAIN_LOCKED_ERROR);
    await expect(keyStore.readKey()).rejects.toBe(KEYCHAIN_LOCKED_ERROR);
  });

  it('deletes a missing item without an error', async () => {
    removeItem.mockRejectedValue(ITEM_NOT_FOUND_ERROR);
    await expect(keyStore.deleteKey()).resolves.toBeUndefined();
  });

  it('rejects a deletion from a locked Keychain', async () => {
    removeItem.mockRejectedValue(KEYCHAIN_LOCKED_ERROR);
    await expect(keyStore.deleteKey()).rejects.toBe(KEYCHAIN_LOCKED_ERROR);
  });
});
