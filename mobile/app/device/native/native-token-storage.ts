import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStorage } from '@/app/device/key-value-storage';

import { hasErrorCode } from './native-error';

// A refresh can finish after the screen locks, and a backup must not copy a session to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: KeyValueStorage = {
  async getItem(key) {
    try {
      return await getItemAsync(key);
    } catch (error) {
      // An entry that Android's keystore cannot decrypt would fail every launch. A sign-in replaces it.
      if (hasErrorCode(error, ['ERR_DECRYPT'])) return null;
      throw error;
    }
  },
  setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: deleteItemAsync,
};
