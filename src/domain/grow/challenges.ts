import {z} from 'zod';
import {loadChallenges, loadRamadanChallenges} from '../../content/loaders';
import {findContent} from '../../content/lookup';
import type {Challenge} from '../../content/types';
import type {IsoDate} from '../calendarDate';
import {getCyclicEntry} from '../getCyclicEntry';
import {convertToHijriDate, RAMADAN_MONTH} from '../hijri';
import {selectDailyEntry} from './dailyContent';

export const challengeCompletionSchema = z.object({
  /** The tracking date, which has at most one completion. */
  id: z.iso.date(),
  contentId: z.number(),
});
export type ChallengeCompletion = z.infer<typeof challengeCompletionSchema>;

interface ChallengeInputs {
  /** The tracking date, so a challenge for "tonight" lasts until Fajr. */
  date: IsoDate;
  hijriOffset: number;
  isPaused: boolean;
  completions: ChallengeCompletion[];
}

export interface DailyChallenge {
  date: IsoDate;
  challenge: Challenge;
  isDone: boolean;
  isRamadan: boolean;
}

/**
 * Uses the ordinary set in Ramadan too, because Ramadan's challenges are tied to their days. A
 * substitute comes from half a cycle away, so that it does not repeat a nearby day's challenge.
 */
function selectPauseChallenge(date: IsoDate): Challenge {
  const challenges = loadChallenges();
  const scheduledChallenge = selectDailyEntry(challenges, date);
  if (scheduledChallenge.suitsPause) {
    return scheduledChallenge;
  }
  const candidates = challenges.filter(challenge => challenge.suitsPause);
  const precedingCount = candidates.filter(({id}) => id < scheduledChallenge.id).length;
  return getCyclicEntry(candidates, precedingCount + Math.floor(candidates.length / 2));
}

/** A completed challenge stays the date's challenge, whatever `isPaused` and `hijriOffset` become. */
export function selectDailyChallenge({
  date,
  hijriOffset,
  isPaused,
  completions,
}: ChallengeInputs): DailyChallenge {
  const hijriDate = convertToHijriDate(date, hijriOffset);
  const isRamadan = hijriDate.month === RAMADAN_MONTH;
  const completion = completions.find(({id}) => id === date);
  const completedEntry = completion && findContent(completion.contentId);
  if (completedEntry?.kind === 'challenge') {
    return {date, challenge: completedEntry, isDone: true, isRamadan};
  }
  const scheduledChallenge = isRamadan
    ? getCyclicEntry(loadRamadanChallenges(), hijriDate.day - 1)
    : selectDailyEntry(loadChallenges(), date);
  const needsSubstitute = isPaused && !scheduledChallenge.suitsPause;
  const challenge = needsSubstitute ? selectPauseChallenge(date) : scheduledChallenge;
  return {date, challenge, isDone: completion !== undefined, isRamadan};
}
