import { lazy, type ReactElement, Suspense } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';

// Imported on demand, because a native module throws when a browser evaluates it.
const PlatformApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./PhoneApp'),
);

export function DevRoot(): ReactElement {
  return (
    <Suspense fallback={<ActivityIndicator size="large" style={StyleSheet.absoluteFill} />}>
      <PlatformApp />
    </Suspense>
  );
}
