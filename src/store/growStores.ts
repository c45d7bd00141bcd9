// PLACEHOLDER
import type {Persistence} from './persistence';

export type GrowStores = Record<never, never>;

export const createGrowStores: (persistence: Persistence) => GrowStores = () => ({});
