import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../../services/NetworkStatus';

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not show an offline message.
    onConnectionChange: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
