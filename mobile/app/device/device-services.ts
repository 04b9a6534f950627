import type { ComponentType } from 'react';

import type { CrashReporter } from './crash-reporter';
import type { DocumentService } from './document-service';
import type { FileStore } from './file-store';
import type { AppStorage, KeyValueStorage } from './key-value-storage';
import type { PhotoService } from './photo-service';
import type { PushService } from './push-service';

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  onChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** The picker is open while it is mounted. It shows Bangkok time and calls one of the two callbacks. */
export interface DateTimePickerProps {
  title: string;
  initialValue: Date;
  maximumValue: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the phone. An entry point passes it to `<App>`. */
export interface DeviceServices {
  storage: AppStorage;
  /** The keychain or keystore. Keys may contain only letters, digits, `.`, `-` and `_`. */
  tokenStorage: KeyValueStorage;
  /** Kept until the app deletes them. */
  documentFiles: FileStore;
  /** The OS may delete them at any time. */
  cacheFiles: FileStore;
  photoService: PhotoService;
  documentService: DocumentService;
  pushService: PushService;
  crashReporter: CrashReporter;
  networkMonitor: NetworkMonitor;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
