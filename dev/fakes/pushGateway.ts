// PLACEHOLDER
import type {PushGateway} from '../../src/services/pushGateway';

export type FakePushGateway = PushGateway;

export function createFakePushGateway(): FakePushGateway {
  return {};
}
