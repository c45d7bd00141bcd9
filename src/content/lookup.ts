import {
  loadAdhkarSets,
  loadChallenges,
  loadDuas,
  loadHadith,
  loadLessons,
  loadRamadanChallenges,
  loadReminders,
  loadVerses,
} from './loaders';
import type {AdhkarSetName, ContentEntry, Dua} from './types';

const ID_RANGE_SIZE = 1000;
const LOADER_BY_ID_RANGE: Record<number, () => ContentEntry[]> = {
  1: loadVerses,
  2: loadHadith,
  3: loadDuas,
  4: loadReminders,
  5: loadChallenges,
  6: loadRamadanChallenges,
  7: loadLessons,
};

const FIRST_LESSON_ID = 7001;
const LESSON_COUNT = 30;

/** The lesson ids in path order, known without evaluating the lessons' file. */
export const LESSON_IDS = Array.from({length: LESSON_COUNT}, (_, index) => FIRST_LESSON_ID + index);

/** Evaluates only the file whose id range contains `contentId`. Ids in a file are consecutive. */
export function findContent(contentId: number): ContentEntry | undefined {
  const loadEntries = LOADER_BY_ID_RANGE[Math.floor(contentId / ID_RANGE_SIZE)];
  return loadEntries?.()[(contentId % ID_RANGE_SIZE) - 1];
}

export function listAdhkar(setName: AdhkarSetName): Dua[] {
  const duas = loadDuas();
  return loadAdhkarSets()[setName].flatMap(duaId => duas.find(dua => dua.id === duaId) ?? []);
}
