import {z} from 'zod';
import {prayerSlotSchema} from '../domain/prayerSlot';
import {celebrationSchema, type Celebration} from '../domain/tracker/celebration';
import {trackingPauseSchema} from '../domain/tracker/trackingPause';
import {createPersistedStore, type PersistedStore} from './persistedStore';
import type {Persistence} from './persistence';
import {createPrayerLogStore, type PrayerLogStore} from './prayerLogStore';

const trackingSchema = z.object({
  /** The first prayer that can count as missed; null before onboarding. */
  trackingStart: prayerSlotSchema.nullable(),
  pauses: z.array(trackingPauseSchema),
});
export type Tracking = z.infer<typeof trackingSchema>;

export interface TrackerStores {
  prayerLogs: PrayerLogStore;
  tracking: PersistedStore<Tracking>;
  /** The latest milestone celebration; null before the first. */
  celebration: PersistedStore<Celebration | null>;
}

export function createTrackerStores(persistence: Persistence): TrackerStores {
  return {
    prayerLogs: createPrayerLogStore(persistence),
    tracking: createPersistedStore(persistence, {
      key: 'tracking',
      schema: trackingSchema,
      defaultData: {trackingStart: null, pauses: []},
    }),
    celebration: createPersistedStore(persistence, {
      key: 'celebration',
      schema: celebrationSchema.nullable(),
      defaultData: null,
    }),
  };
}
