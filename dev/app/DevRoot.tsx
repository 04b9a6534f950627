import { lazy, type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

// Imported on demand, because a native module throws when a browser evaluates it.
const PlatformApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./PhoneApp'),
);

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <PlatformApp />
    </Suspense>
  );
}
