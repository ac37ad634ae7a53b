import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../NetworkMonitor';

export function createDeviceNetwork(): NetworkMonitor {
  // By default NetInfo polls a Google server on iOS. `configure` drops existing listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
