import {findUtcOffsetMin} from '../../src/domain/timeZone';
import type {Clock} from '../../src/services/clock';

export interface FakeClock extends Clock {
  setNow: (instant: Date | string) => void;
  setTimeZone: (timeZone: string) => void;
  /** Makes the clock advance in real time. It is frozen until this is called. */
  start: () => void;
}

/** A Saturday in London, between Asr and Maghrib. */
export const DEFAULT_NOW = '2027-01-09T15:19:00Z';
export const DEFAULT_TIME_ZONE = 'Europe/London';

export function createFakeClock(): FakeClock {
  let baseMs = Date.parse(DEFAULT_NOW);
  let getElapsedMs = (): number => 0;
  let timeZone = DEFAULT_TIME_ZONE;

  return {
    getNow: () => new Date(baseMs + getElapsedMs()),
    getTimeZone: () => timeZone,
    getUtcOffsetMin: instant => findUtcOffsetMin(timeZone, instant) ?? -instant.getTimezoneOffset(),
    setNow: instant => {
      baseMs = new Date(instant).getTime() - getElapsedMs();
    },
    setTimeZone: nextTimeZone => {
      timeZone = nextTimeZone;
    },
    start: () => {
      const startMs = Date.now();
      getElapsedMs = () => Date.now() - startMs;
    },
  };
}
