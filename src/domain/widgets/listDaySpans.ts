import {listDates, shiftDate, type IsoDate} from '../calendarDate';
import {getNamedTime, type NamedTime} from '../dayPeriod';
import {TIME_NAMES} from '../prayer';
import type {PrayerCalendar} from '../prayerCalendar';
import {getDayStartMs} from './getDayStartMs';

/** An interval that contains no prayer time, sunrise or midnight after its start. */
export interface Span {
  startsAtMs: number;
  endsAtMs: number;
  /** The latest of the six times that has passed. */
  latestTime: NamedTime;
  nextPrayer: NamedTime;
}

interface DaySpans {
  date: IsoDate;
  spans: Span[];
}

function listSpansBetweenTimes(calendar: PrayerCalendar, dates: IsoDate[]): Span[] {
  const times = dates.flatMap(date => TIME_NAMES.map(name => getNamedTime(calendar, date, name)));
  return times.flatMap((latestTime, index) => {
    const nextTime = times[index + 1];
    const nextPrayer = nextTime?.name === 'sunrise' ? times[index + 2] : nextTime;
    if (!nextTime || !nextPrayer) {
      return [];
    }
    const startsAtMs = latestTime.instant.getTime();
    return {startsAtMs, endsAtMs: nextTime.instant.getTime(), latestTime, nextPrayer};
  });
}

/** Splits each of `dayCount` civil dates at every prayer time and sunrise that falls within it. */
export function listDaySpans(
  calendar: PrayerCalendar,
  firstDate: IsoDate,
  dayCount: number,
): DaySpans[] {
  // A date's first and last spans depend on the times of the dates on either side.
  const spans = listSpansBetweenTimes(calendar, listDates(shiftDate(firstDate, -1), dayCount + 2));
  return listDates(firstDate, dayCount).map((date, dayIndex) => {
    const nearbySpans = spans.slice(
      dayIndex * TIME_NAMES.length,
      (dayIndex + 3) * TIME_NAMES.length,
    );
    const dayStartMs = getDayStartMs(calendar, date);
    const dayEndMs = getDayStartMs(calendar, shiftDate(date, 1));
    return {
      date,
      spans: nearbySpans
        .filter(span => span.endsAtMs > dayStartMs && span.startsAtMs < dayEndMs)
        .map(span => ({
          ...span,
          startsAtMs: Math.max(span.startsAtMs, dayStartMs),
          endsAtMs: Math.min(span.endsAtMs, dayEndMs),
        })),
    };
  });
}
