import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNativeNetworkMonitor } from './native-network-monitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns off the reachability requests', () => {
  createNativeNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  { type: 'wifi', isConnected: true, expected: true },
  { type: 'none', isConnected: false, expected: false },
  { type: 'unknown', isConnected: null, expected: true },
  { type: 'unknown', isConnected: false, expected: true },
])(
  'reports $expected for the type $type with isConnected $isConnected',
  ({ type, isConnected, expected }) => {
    const listener = jest.fn();
    createNativeNetworkMonitor().onChange(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ type, isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('reads the state again on return to the foreground', () => {
  createNativeNetworkMonitor().onChange(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
