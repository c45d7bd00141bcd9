import type {PushGateway} from '../../src/services/pushGateway';
import {createEmitter} from './emitter';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushGateway extends PushGateway {
  emitMessage: () => void;
}

export function createFakePushGateway(): FakePushGateway {
  const {emit, subscribe} = createEmitter<void>();
  return {
    register: () => Promise.resolve(FAKE_PUSH_TOKEN),
    onMessage: subscribe,
    emitMessage: emit,
  };
}
