import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../services/interfaces/device';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check polls Google. A request to the API reports an unreachable server by itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // isConnected is null while it is unknown, which is not offline.
  return { subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)) };
}
