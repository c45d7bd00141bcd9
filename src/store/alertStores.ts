// PLACEHOLDER
import type {Persistence} from './persistence';

export type AlertStores = Record<never, never>;

export const createAlertStores: (persistence: Persistence) => AlertStores = () => ({});
