import { Platform } from 'react-native';

/** Lasts until `jest.restoreAllMocks()`. */
export function mockPlatform(os: 'android' | 'ios', version = 35) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}
