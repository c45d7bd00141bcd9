import {createStore} from 'zustand/vanilla';
import type {NetworkMonitor} from '../../src/services/networkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const {getState, setState, subscribe} = createStore<boolean>(() => true);
  return {isOnline: getState, setOnline: setState, subscribe};
}
