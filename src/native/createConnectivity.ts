import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../core/services/deviceServices';

export function createConnectivity(): Connectivity {
  // The reachability check polls a third party's URL. A request that fails reports its own error.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
