import {z} from 'zod';
import {prayerSlotSchema} from '../domain/prayerSlot';
import {trackingPauseSchema} from '../domain/tracker/trackingPause';
import {createPersistedStore, type PersistedStore} from './persistedStore';
import type {Persistence} from './persistence';
import {createPrayerLogStore, type PrayerLogStore} from './prayerLogStore';

export const trackingSchema = z.object({
  /** The first prayer that can count as missed; null before onboarding. */
  trackingStart: prayerSlotSchema.nullable(),
  pauses: z.array(trackingPauseSchema),
});
export type Tracking = z.infer<typeof trackingSchema>;

export interface TrackerStores {
  prayerLogs: PrayerLogStore;
  tracking: PersistedStore<Tracking>;
}

export function createTrackerStores(persistence: Persistence): TrackerStores {
  return {
    prayerLogs: createPrayerLogStore(persistence),
    tracking: createPersistedStore(persistence, {
      key: 'tracking',
      schema: trackingSchema,
      defaultData: {trackingStart: null, pauses: []},
    }),
  };
}
