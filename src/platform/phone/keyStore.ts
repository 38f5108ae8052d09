import EncryptedStorage from 'react-native-encrypted-storage';

import type { KeyStore } from '../keyStore';
import { hasNativeErrorCode } from './errorCode';

const ITEM_NAME = 'dearfolk.databaseKey';
// errSecItemNotFound
const IOS_ITEM_NOT_FOUND_CODE = '-25300';

export const keyStore: KeyStore = {
  async readKey() {
    // iOS resolves with undefined for a missing item, although the type says null.
    return (await EncryptedStorage.getItem(ITEM_NAME)) ?? null;
  },

  async writeKey(key) {
    await EncryptedStorage.setItem(ITEM_NAME, key);
  },

  async deleteKey() {
    try {
      await EncryptedStorage.removeItem(ITEM_NAME);
    } catch (error) {
      if (!hasNativeErrorCode(error, IOS_ITEM_NOT_FOUND_CODE)) {
        throw error;
      }
    }
  },
};
