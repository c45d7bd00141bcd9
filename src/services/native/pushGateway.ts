import type {PushGateway} from '../pushGateway';

/** The app includes no push vendor, so nudges arrive through the inbox fetch. */
export function createNativePushGateway(): PushGateway {
  return {register: () => Promise.resolve(null), onMessage: () => () => undefined};
}
