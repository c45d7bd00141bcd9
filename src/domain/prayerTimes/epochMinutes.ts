import {millisecondsInMinute} from 'date-fns/constants';
import type {TimeName} from '../prayer';

/** An instant as minutes since 1970-01-01T00:00Z. It is fractional until rounded. */
export type EpochMinutes = number;

export type DayTimes = Record<TimeName, EpochMinutes>;

export type Rounding = 'down' | 'nearest' | 'up';

export function toEpochMinutes(instant: Date): EpochMinutes {
  return instant.getTime() / millisecondsInMinute;
}

export function fromEpochMinutes(time: EpochMinutes): Date {
  return new Date(time * millisecondsInMinute);
}

export function roundToMinute(time: EpochMinutes, rounding: Rounding): EpochMinutes {
  switch (rounding) {
    case 'down':
      return Math.floor(time);
    case 'nearest':
      return Math.round(time);
    case 'up':
      // adhan truncates to whole seconds, so an event reported at second 0 is past that minute.
      return Math.floor(time) + 1;
  }
}
