import {advanceTimers, pressControl} from './renderApp';

/** Lets TanStack Query deliver the result of a request that a press started. */
const SETTLE_DURATION_MS = 10;

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressControl('button', name);
    await advanceTimers(SETTLE_DURATION_MS);
  }
}
