import {z} from 'zod';

const DEFAULT_TARGET = 33;
export const PRESET_TARGETS = [DEFAULT_TARGET, 99];
export const TARGET_RANGE = {min: 1, max: 9999};

export const targetSchema = z.int().min(TARGET_RANGE.min).max(TARGET_RANGE.max);

const counterSchema = z.object({
  /** The id of the counted phrase. */
  id: z.string(),
  count: z.int().nonnegative(),
  target: targetSchema,
});

/** Each phrase has its own counter, so changing `activePhraseId` discards nothing. */
export const tasbihStateSchema = z.object({
  activePhraseId: z.string(),
  counters: z.array(counterSchema),
});

export type TasbihCounter = z.infer<typeof counterSchema>;
export type TasbihState = z.infer<typeof tasbihStateSchema>;
export type CounterValues = Pick<TasbihCounter, 'count' | 'target'>;

export const INITIAL_TASBIH_STATE: TasbihState = {activePhraseId: 'subhanAllah', counters: []};

interface RoundProgress {
  /** Starts at 1. */
  roundNumber: number;
  /** Equals the target at the end of a round, and is 0 only before the first tap. */
  countInRound: number;
  isRoundComplete: boolean;
}

export function getCounter(state: TasbihState, phraseId = state.activePhraseId): TasbihCounter {
  const storedCounter = state.counters.find(counter => counter.id === phraseId);
  return storedCounter ?? {id: phraseId, count: 0, target: DEFAULT_TARGET};
}

/** Changes the counter of `changes.id`, or else the active one. */
export function updateCounter(state: TasbihState, changes: Partial<TasbihCounter>): TasbihState {
  const counter = {...getCounter(state, changes.id), ...changes};
  return {...state, counters: [counter, ...state.counters.filter(({id}) => id !== counter.id)]};
}

/** Removing the active counter activates the initial phrase. */
export function removeCounter(state: TasbihState, phraseId: string): TasbihState {
  const isActive = state.activePhraseId === phraseId;
  return {
    activePhraseId: isActive ? INITIAL_TASBIH_STATE.activePhraseId : state.activePhraseId,
    counters: state.counters.filter(counter => counter.id !== phraseId),
  };
}

export function getRoundProgress({count, target}: CounterValues): RoundProgress {
  const roundNumber = Math.max(1, Math.ceil(count / target));
  const countInRound = count - (roundNumber - 1) * target;
  return {roundNumber, countInRound, isRoundComplete: countInRound === target};
}
