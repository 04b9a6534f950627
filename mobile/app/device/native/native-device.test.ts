import { Platform } from 'react-native';

import { AndroidDateTimePicker, IosDateTimePicker } from './date-time-pickers';
import { createNativeDevice } from './native-device';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: {} }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('@react-native-firebase/crashlytics', () => {
  throw new Error('native-device.ts must not import Crashlytics.');
});
jest.mock('expo-notifications', () => {
  throw new Error('native-device.ts must not import expo-notifications.');
});

it('keeps document files out of the cache directory', async () => {
  const uri = await createNativeDevice().documentFiles.writeFile('slip.jpg', new Uint8Array([1]));

  expect(uri).toBe('file:///mock/document/slip.jpg');
});

it("uses the platform's date-time picker", () => {
  const expected = Platform.select({ android: AndroidDateTimePicker, ios: IosDateTimePicker });

  expect(createNativeDevice().DateTimePicker).toBe(expected);
});
