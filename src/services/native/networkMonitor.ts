import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';
import type {NetworkMonitor} from '../networkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability probe would send requests to a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const connection = createStore<boolean>(() => true);
  // isConnected is null while the state is unknown, which must not block a request.
  NetInfo.addEventListener(({isConnected}) => connection.setState(isConnected !== false));
  return {isOnline: connection.getState, subscribe: connection.subscribe};
}
