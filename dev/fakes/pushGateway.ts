import type {PushGateway} from '../../src/services/pushGateway';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushGateway extends PushGateway {
  emitMessage: () => void;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<() => void>();
  return {
    register: () => Promise.resolve(FAKE_PUSH_TOKEN),
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage: () => listeners.forEach(listener => listener()),
  };
}
