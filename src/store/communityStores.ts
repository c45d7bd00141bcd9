// PLACEHOLDER
import type {Persistence} from './persistence';

export type CommunityStores = Record<never, never>;

export const createCommunityStores: (persistence: Persistence) => CommunityStores = () => ({});
