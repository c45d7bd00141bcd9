import type {DeepLinks} from '../../src/services/deepLinks';
import {createEmitter} from './emitter';

export interface FakeDeepLinks extends DeepLinks {
  setInitialUrl: (url: string) => void;
  openUrl: (url: string) => void;
}

export function createFakeDeepLinks(): FakeDeepLinks {
  const {emit, subscribe} = createEmitter<string>();
  let initialUrl: string | null = null;
  return {
    getInitialUrl: () => Promise.resolve(initialUrl),
    setInitialUrl: url => {
      initialUrl = url;
    },
    openUrl: emit,
    subscribe,
  };
}
