import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NetworkMonitor, Unsubscribe } from '@/app/device/device-services';

/** Makes react-query's two managers the app's source of the online and foreground states. */
export function connectResumeEvents(networkMonitor: NetworkMonitor): Unsubscribe {
  const unsubscribeFromNetwork = networkMonitor.onChange((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    // On iOS, `inactive` also occurs behind a system dialog.
    focusManager.setFocused(state !== 'background');
  });
  focusManager.setFocused(true);
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

export function subscribeToForeground(listener: () => void): Unsubscribe {
  return focusManager.subscribe((isFocused) => {
    if (isFocused) listener();
  });
}

/** Calls `listener` when the phone reconnects and when the app returns to the foreground. */
export function subscribeToResume(listener: () => void): Unsubscribe {
  const unsubscribeFromForeground = subscribeToForeground(listener);
  const unsubscribeFromReconnect = onlineManager.subscribe((isOnline) => {
    if (isOnline) listener();
  });
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromReconnect();
  };
}
