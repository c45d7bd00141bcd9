import {createStore} from 'zustand/vanilla';
import type {AppLifecycle} from '../../src/services/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setActive: (isActive: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const {getState, setState, subscribe} = createStore<boolean>(() => true);
  return {isActive: getState, setActive: setState, subscribe};
}
