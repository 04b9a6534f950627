import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/app/device/device-services';

import { AndroidDateTimePicker, IosDateTimePicker } from './date-time-pickers';
import { nativeDocumentService } from './native-document-service';
import { createNativeFileStore } from './native-file-store';
import { createNativeNetworkMonitor } from './native-network-monitor';
import { nativePhotoService } from './native-photo-service';
import { nativeTokenStorage } from './native-token-storage';

/** Creates the services that need no Firebase project, so a development build can use them. */
export function createNativeDevice(): Omit<DeviceServices, 'pushService' | 'crashReporter'> {
  return {
    storage: AsyncStorage,
    tokenStorage: nativeTokenStorage,
    documentFiles: createNativeFileStore(Paths.document),
    cacheFiles: createNativeFileStore(Paths.cache),
    photoService: nativePhotoService,
    documentService: nativeDocumentService,
    networkMonitor: createNativeNetworkMonitor(),
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
