import type {IsoDate} from './calendarDate';
import type {DayPeriod, NamedTime} from './dayPeriod';
import type {RamadanFast} from './islamicDay';
import {isRamadan} from './hijri';

export type TimeTag = 'lastNight' | 'tonight' | 'suhoorEnd' | 'iftar' | 'now';

interface TagContext {
  civilDate: IsoDate;
  hijriOffset: number;
  period: DayPeriod;
  fast: RamadanFast | null;
}

/** Returns true if `time` is the prayer whose period is in progress. Fajr's ends at sunrise. */
export function isCurrentPrayer(time: NamedTime, {start}: DayPeriod): boolean {
  return time.name !== 'sunrise' && time.name === start.name && time.date === start.date;
}

/** Returns the one tag shown beside `time`, if any. */
export function findTimeTag(
  time: NamedTime,
  {civilDate, hijriOffset, period, fast}: TagContext,
): TimeTag | null {
  if (time.date < civilDate) {
    return period.start.name === 'isha' ? 'lastNight' : 'tonight';
  }
  // A Fajr that "Match my mosque" moved later is not the end of Suhoor.
  if (
    fast?.nextEvent === 'suhoorEnd' &&
    time.name === 'fajr' &&
    time.instant.getTime() === fast.suhoorEnd.getTime()
  ) {
    return 'suhoorEnd';
  }
  if (time.name === 'maghrib' && isRamadan(time.date, hijriOffset)) {
    return 'iftar';
  }
  return isCurrentPrayer(time, period) ? 'now' : null;
}
