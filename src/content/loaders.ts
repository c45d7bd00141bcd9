// Each file is required on first use, so that none is evaluated at app start.
import type {TasbihPhrase} from '../domain/tasbih/phrase';
import type {
  AdhkarSetName,
  Challenge,
  CheckIn,
  Dua,
  Feeling,
  Hadith,
  Lesson,
  Reminder,
  Verse,
} from './types';

export function loadVerses(): Verse[] {
  return require('./verses.json') as Verse[];
}

export function loadHadith(): Hadith[] {
  return require('./hadith.json') as Hadith[];
}

export function loadDuas(): Dua[] {
  return require('./duas.json') as Dua[];
}

export function loadReminders(): Reminder[] {
  return require('./reminders.json') as Reminder[];
}

export function loadChallenges(): Challenge[] {
  return require('./challenges.json') as Challenge[];
}

/** Returns one challenge per day of Ramadan, in order. */
export function loadRamadanChallenges(): Challenge[] {
  return require('./ramadanChallenges.json') as Challenge[];
}

export function loadLessons(): Lesson[] {
  return require('./lessons.json') as Lesson[];
}

/** Returns the dua ids of each set, in reading order. */
export function loadAdhkarSets(): Record<AdhkarSetName, number[]> {
  return require('./adhkarSets.json') as Record<AdhkarSetName, number[]>;
}

export function loadCheckIns(): Record<Feeling, CheckIn[]> {
  return require('./checkIns.json') as Record<Feeling, CheckIn[]>;
}

export function loadPresetPhrases(): [TasbihPhrase, ...TasbihPhrase[]] {
  return require('./tasbihPhrases.json') as [TasbihPhrase, ...TasbihPhrase[]];
}
