import {z} from 'zod';
import {LANGUAGES} from '../domain/language';
import {calculationSettingsSchema, DEFAULT_CALCULATION_SETTINGS} from '../domain/prayerTimes';
import {savedLocationSchema} from '../domain/savedLocation';
import {createPersistedStore, type PersistedStore} from './persistedStore';
import type {Persistence} from './persistence';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  /** Null only before onboarding has set it. */
  location: savedLocationSchema.nullable(),
  calculation: calculationSettingsSchema,
  theme: z.enum(THEME_PREFERENCES),
  /** Null follows the device's language. */
  language: z.enum(LANGUAGES).nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends PersistedStore<Settings> {
  changeSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(persistence: Persistence): SettingsStore {
  const store = createPersistedStore(persistence, {
    key: 'settings',
    schema: settingsSchema,
    defaultData: {
      onboarded: false,
      location: null,
      calculation: DEFAULT_CALCULATION_SETTINGS,
      theme: 'system',
      language: null,
    },
  });
  return {
    ...store,
    changeSettings: changes => store.updateData(settings => ({...settings, ...changes})),
  };
}
