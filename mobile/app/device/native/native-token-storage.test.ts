import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { createNativeError } from '@/testing/native-mocks';

import { nativeTokenStorage } from './native-token-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores an entry that is available on a locked phone and on no other phone', async () => {
  await nativeTokenStorage.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('treats an entry that cannot be decrypted as missing', async () => {
  getItemAsync.mockRejectedValue(createNativeError('ERR_DECRYPT'));

  expect(await nativeTokenStorage.getItem('session')).toBeNull();
});

it('rejects when the keychain is unavailable', async () => {
  getItemAsync.mockRejectedValue(createNativeError('ERR_KEY_CHAIN'));

  await expect(nativeTokenStorage.getItem('session')).rejects.toThrow('ERR_KEY_CHAIN');
});
