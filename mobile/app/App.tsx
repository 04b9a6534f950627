import Feather from '@expo/vector-icons/Feather';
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
import { type AppDependencies, type AppRuntime, createAppRuntime } from './runtime/app-runtime';
import { AppRuntimeContext } from './runtime/runtime-context';

void preventAutoHideAsync();

interface AppProps {
  dependencies: AppDependencies;
}

/** Renders nothing, under the splash screen, until the fonts and the stored data are loaded. */
function AppLoader({ dependencies }: AppProps): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [appRuntime, setAppRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const startup = Promise.all([
      createAppRuntime(dependencies),
      loadFonts({ ...fontAssets, ...Feather.font }),
    ]).then(([runtime]) => {
      setAppRuntime(runtime);
      hideSplashScreen();
      return runtime;
    }, showBoundary);
    return () => void startup.then((runtime) => runtime?.stopRuntime());
  }, [dependencies, showBoundary]);

  if (!appRuntime) return null;
  return (
    <AppRuntimeContext value={appRuntime}>
      <RootNavigator />
    </AppRuntimeContext>
  );
}

export function App({ dependencies }: AppProps): ReactElement {
  function handleCrash(error: unknown): void {
    dependencies.device.crashReporter.recordError(error);
    hideSplashScreen();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary FallbackComponent={CrashScreen} onError={handleCrash}>
            <AppLoader dependencies={dependencies} />
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
