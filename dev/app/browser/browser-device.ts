import type { DeviceServices, NetworkMonitor } from '@/app/device/device-services';
import type { AppStorage } from '@/app/device/key-value-storage';

import { browserDocumentService } from './browser-document-service';
import { createBrowserFileStore } from './browser-file-store';
import { browserPhotoService } from './browser-photo-service';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

function createLocalStorage(prefix: string): AppStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(prefix + key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(prefix + key)),
    getAllKeys() {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
      return Promise.resolve(keys.map((key) => key.slice(prefix.length)));
    },
  };
}

const networkMonitor: NetworkMonitor = {
  onChange(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export function createBrowserDevice(): Omit<DeviceServices, 'pushService' | 'crashReporter'> {
  return {
    storage: createLocalStorage('storage:'),
    tokenStorage: createLocalStorage('tokens:'),
    documentFiles: createBrowserFileStore('documents'),
    cacheFiles: createBrowserFileStore('cache'),
    photoService: browserPhotoService,
    documentService: browserDocumentService,
    networkMonitor,
    DateTimePicker: BrowserDateTimePicker,
  };
}
