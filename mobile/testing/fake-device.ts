import { FakePushService } from '@hongdee/dev/fakes/fake-push-service';
import { ListenerSet } from '@hongdee/dev/fakes/listener-set';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';

import type { DateTimePickerProps, DeviceServices, NetworkMonitor } from '@/app/device/device-services';
import type { LocalFile, SaveResult } from '@/app/device/document-service';

import { MemoryFileStore } from './memory-file-store';
import { MemoryStorage } from './memory-storage';

class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new ListenerSet<boolean>();

  onChange(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.listeners.addListener(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.emitEvent(isOnline);
  }
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A phone that grants every permission. Its PDF is the HTML that was rendered. */
export function createFakeDevice() {
  const files = new Map<string, Uint8Array>();
  let photoCount = 0;

  /** Puts a photo in the cache directory, as the picker does, and returns its URI. */
  function addPhoto(content: Uint8Array = SAMPLE_IMAGE) {
    photoCount += 1;
    const uri = `file:///cache/picker/${photoCount}.jpg`;
    files.set(uri, content);
    return uri;
  }

  const cacheFiles = new MemoryFileStore(files, 'file:///cache/');
  const services = {
    storage: new MemoryStorage(),
    tokenStorage: new MemoryStorage(),
    documentFiles: new MemoryFileStore(files, 'file:///documents/'),
    cacheFiles,
    photoService: {
      requestCameraPermission: jest.fn(async () => true),
      takePhoto: jest.fn(async () => [addPhoto()]),
      pickPhotos: jest.fn(async (maxCount: number) => [addPhoto()]),
      recoverPhotos: jest.fn(async (): Promise<string[]> => []),
      compressPhoto: jest.fn(async (uri: string) => uri),
      deleteTemporaryPhotos: () => cacheFiles.deleteDirectory('picker'),
    },
    documentService: {
      loadFontUrls: async () => ({ regular: 'data:font/ttf;base64,AA', semiBold: 'data:font/ttf;base64,BB' }),
      renderPdf: jest.fn(async (html: string) => Buffer.from(html)),
      saveToDirectory: jest.fn(async (file: LocalFile): Promise<SaveResult> => 'saved'),
      saveToGallery: jest.fn(async (file: LocalFile): Promise<SaveResult> => 'saved'),
      shareFile: jest.fn(async (file: LocalFile) => {}),
      openFile: jest.fn(async (file: LocalFile) => {}),
    },
    pushService: new FakePushService(),
    crashReporter: { recordError: jest.fn(), setUserId: jest.fn() },
    networkMonitor: new FakeNetworkMonitor(),
    DateTimePicker: jest.fn((props: DateTimePickerProps) => null),
  } satisfies DeviceServices;

  return { ...services, files, addPhoto };
}
