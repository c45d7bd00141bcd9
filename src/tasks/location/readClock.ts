import type {ClockReading} from '../../domain/location';
import type {Clock} from '../../services/clock';

export function readClock(clock: Clock): ClockReading {
  const now = clock.getNow();
  return {now, timeZone: clock.getTimeZone(), utcOffsetMin: clock.getUtcOffsetMin(now)};
}
