import {z} from 'zod';
import {adhkarSessionSchema} from '../domain/grow/adhkar';
import {challengeCompletionSchema} from '../domain/grow/challenges';
import {lessonProgressSchema, type LessonProgress} from '../domain/grow/lessonPath';
import {savedItemSchema} from '../domain/grow/savedItems';
import {createPersistedStore, type PersistedStore} from './persistedStore';
import type {Persistence} from './persistence';

export const savedItemsSchema = z.array(savedItemSchema);
export const challengeCompletionsSchema = z.array(challengeCompletionSchema);
export const adhkarSessionsSchema = z.array(adhkarSessionSchema);

export interface GrowStores {
  savedItems: PersistedStore<z.infer<typeof savedItemsSchema>>;
  challengeCompletions: PersistedStore<z.infer<typeof challengeCompletionsSchema>>;
  lessonProgress: PersistedStore<LessonProgress>;
  adhkarSessions: PersistedStore<z.infer<typeof adhkarSessionsSchema>>;
}

export function createGrowStores(persistence: Persistence): GrowStores {
  return {
    savedItems: createPersistedStore(persistence, {
      key: 'savedItems',
      schema: savedItemsSchema,
      defaultData: [],
    }),
    challengeCompletions: createPersistedStore(persistence, {
      key: 'challengeCompletions',
      schema: challengeCompletionsSchema,
      defaultData: [],
    }),
    lessonProgress: createPersistedStore(persistence, {
      key: 'lessonProgress',
      schema: lessonProgressSchema,
      defaultData: {unlocked: [], finished: []},
    }),
    adhkarSessions: createPersistedStore(persistence, {
      key: 'adhkarSessions',
      schema: adhkarSessionsSchema,
      defaultData: [],
    }),
  };
}
