import Feather from '@expo/vector-icons/Feather';
import { onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontAssets } from '@/constants/fonts';

import { CrashScreen } from './components/CrashScreen';
import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { deleteStoredQueryCaches } from './queries/query-cache';
import { type AppDependencies, type AppRuntime, createAppRuntime } from './runtime/app-runtime';
import { AppRuntimeContext } from './runtime/runtime-context';

void preventAutoHideAsync();

interface AppProps {
  dependencies: AppDependencies;
}

async function startRuntime(dependencies: AppDependencies, hasCrashed: boolean): Promise<AppRuntime> {
  // Cached data that crashes a screen would do so at every launch, before a refetch could replace it.
  if (hasCrashed && onlineManager.isOnline()) await deleteStoredQueryCaches(dependencies.device.storage);
  return createAppRuntime(dependencies);
}

/** Renders nothing, under the splash screen, until the fonts and the stored data are loaded. */
function AppLoader({ dependencies, hasCrashed }: AppProps & { hasCrashed: boolean }): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [appRuntime, setAppRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const startup = startRuntime(dependencies, hasCrashed);
    Promise.all([startup, loadFonts({ ...fontAssets, ...Feather.font })]).then(([runtime]) => {
      setAppRuntime(runtime);
      hideSplashScreen();
    }, showBoundary);

    // Also when only the fonts failed: two runtimes would overwrite each other's upload queue.
    return () => void startup.catch(() => null).then((runtime) => runtime?.stopRuntime());
  }, [dependencies, hasCrashed, showBoundary]);

  if (!appRuntime) return null;
  return (
    <AppRuntimeContext value={appRuntime}>
      <RootNavigator />
    </AppRuntimeContext>
  );
}

export function App({ dependencies }: AppProps): ReactElement {
  const [hasCrashed, setHasCrashed] = useState(false);

  function handleCrash(error: unknown): void {
    dependencies.device.crashReporter.recordError(error);
    setHasCrashed(true);
    hideSplashScreen();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary FallbackComponent={CrashScreen} onError={handleCrash}>
            <AppLoader dependencies={dependencies} hasCrashed={hasCrashed} />
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
