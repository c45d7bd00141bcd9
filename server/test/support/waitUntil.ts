import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    assert(performance.now() < deadlineMs, `Timed out waiting for ${condition}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
