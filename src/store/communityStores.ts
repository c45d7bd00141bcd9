import {QueryClient} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {membershipSchema} from '../domain/community/membership';
import {createPersistedStore, type PersistedStore} from './persistedStore';
import type {Persistence} from './persistence';

/** This document is useless without the token, so it does not belong in a backup. */
const communitySchema = z.object({
  membership: membershipSchema.nullable(),
  /** True from the server's rejection of the token until the user joins again. */
  isSessionExpired: z.boolean(),
});

interface ConnectionState {
  /** False if the latest request got no answer from the server. */
  isServerReachable: boolean;
  /** The `jitter` of `isNearPrayerTime`, drawn once per launch. */
  timingJitter: number;
}

export interface CommunityStores {
  community: PersistedStore<z.infer<typeof communitySchema>>;
  communityConnection: StoreApi<ConnectionState>;
  communityMutexes: Record<'identity' | 'sync' | 'streak' | 'achievement', Mutex>;
  queryClient: QueryClient;
}

/** By default TanStack Query queues requests while offline, and repeats them on its own. */
function createQueryClient(): QueryClient {
  const options = {networkMode: 'always', retry: false, gcTime: 0} as const;
  return new QueryClient({defaultOptions: {queries: options, mutations: options}});
}

export function createCommunityStores(persistence: Persistence): CommunityStores {
  return {
    community: createPersistedStore(persistence, {
      key: 'community',
      schema: communitySchema,
      defaultData: {membership: null, isSessionExpired: false},
    }),
    communityConnection: createStore<ConnectionState>(() => ({
      isServerReachable: true,
      timingJitter: Math.random(),
    })),
    communityMutexes: {
      identity: new Mutex(),
      sync: new Mutex(),
      streak: new Mutex(),
      achievement: new Mutex(),
    },
    queryClient: createQueryClient(),
  };
}
