import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/app/device/device-services';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // The default configuration polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      // An unknown state counts as online: a wrong "offline" would stop uploads and disable buttons.
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({ type, isConnected }) =>
        listener(type === NetInfoStateType.unknown || isConnected),
      );
      // iOS reports no change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
