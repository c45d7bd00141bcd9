import {z} from 'zod';
import {INITIAL_TASBIH_STATE, tasbihStateSchema, type TasbihState} from '../domain/tasbih/counter';
import {tasbihHistorySchema, type TasbihHistory} from '../domain/tasbih/history';
import {tasbihPhraseSchema, type TasbihPhrase} from '../domain/tasbih/phrase';
import {zakatCalculationSchema, type ZakatCalculation} from '../domain/zakat/figures';
import {createPartitionedPersistence} from './partitionedPersistence';
import {createPersistedStore, type PersistedStore} from './persistedStore';
import type {Persistence} from './persistence';

export interface ToolStores {
  /** The only document that a tap writes. */
  tasbihCounters: PersistedStore<TasbihState>;
  /** The phrases that the user typed or opened from Grow, newest first. */
  tasbihPhrases: PersistedStore<TasbihPhrase[]>;
  tasbihHistory: PersistedStore<TasbihHistory>;
  zakatHistory: PersistedStore<ZakatCalculation[]>;
}

export function createToolStores(persistence: Persistence): ToolStores {
  return {
    tasbihCounters: createPersistedStore(persistence, {
      key: 'tasbihCounters',
      schema: tasbihStateSchema,
      defaultData: INITIAL_TASBIH_STATE,
    }),
    tasbihPhrases: createPersistedStore(persistence, {
      key: 'tasbihPhrases',
      schema: z.array(tasbihPhraseSchema),
      defaultData: [],
    }),
    tasbihHistory: createPersistedStore(createPartitionedPersistence(persistence), {
      key: 'tasbihHistory',
      schema: tasbihHistorySchema,
      defaultData: {},
    }),
    zakatHistory: createPersistedStore(persistence, {
      key: 'zakatHistory',
      schema: z.array(zakatCalculationSchema),
      defaultData: [],
    }),
  };
}
