import {z} from 'zod';
import {adhkarSessionSchema, type AdhkarSession} from '../domain/grow/adhkar';
import {challengeCompletionSchema, type ChallengeCompletion} from '../domain/grow/challenges';
import {lessonProgressSchema, type LessonProgress} from '../domain/grow/lessonPath';
import {savedItemSchema, type SavedItem} from '../domain/grow/savedItems';
import {createPersistedStore, type PersistedStore} from './persistedStore';
import type {Persistence} from './persistence';

export interface GrowStores {
  savedItems: PersistedStore<SavedItem[]>;
  challengeCompletions: PersistedStore<ChallengeCompletion[]>;
  lessonProgress: PersistedStore<LessonProgress>;
  adhkarSessions: PersistedStore<AdhkarSession[]>;
}

export function createGrowStores(persistence: Persistence): GrowStores {
  return {
    savedItems: createPersistedStore(persistence, {
      key: 'savedItems',
      schema: z.array(savedItemSchema),
      defaultData: [],
    }),
    challengeCompletions: createPersistedStore(persistence, {
      key: 'challengeCompletions',
      schema: z.array(challengeCompletionSchema),
      defaultData: [],
    }),
    lessonProgress: createPersistedStore(persistence, {
      key: 'lessonProgress',
      schema: lessonProgressSchema,
      defaultData: {unlocked: [], finished: []},
    }),
    adhkarSessions: createPersistedStore(persistence, {
      key: 'adhkarSessions',
      schema: z.array(adhkarSessionSchema),
      defaultData: [],
    }),
  };
}
