import {daysInWeek} from 'date-fns/constants';
import {z} from 'zod';
import {shiftDate, toIsoMonth, type IsoDate, type IsoMonth} from '../calendarDate';
import type {PrayerCalendar} from '../prayerCalendar';
import {targetSchema} from './counter';
import {phraseNameSchema} from './phrase';

export const tasbihSessionSchema = z.object({
  id: z.string(),
  phrase: phraseNameSchema,
  count: z.int().positive(),
  target: targetSchema,
  /** Epoch milliseconds. */
  savedAt: z.int(),
});

/** Sessions by the UTC month of `savedAt`, newest first within each month. */
export const tasbihHistorySchema = z.record(z.string(), z.array(tasbihSessionSchema));

export type TasbihSession = z.infer<typeof tasbihSessionSchema>;
export type TasbihHistory = z.infer<typeof tasbihHistorySchema>;
export type TasbihTotals = Record<'today' | 'lastSevenDays' | 'allTime', number>;

export function getSessionMonth(session: TasbihSession): IsoMonth {
  return toIsoMonth(new Date(session.savedAt).toISOString());
}

function listOtherSessionsInMonth(history: TasbihHistory, session: TasbihSession): TasbihSession[] {
  return (history[getSessionMonth(session)] ?? []).filter(({id}) => id !== session.id);
}

/** Adding a session that is already present leaves one copy. */
export function addSession(history: TasbihHistory, session: TasbihSession): TasbihHistory {
  const sessions = [session, ...listOtherSessionsInMonth(history, session)];
  sessions.sort((first, second) => second.savedAt - first.savedAt);
  return {...history, [getSessionMonth(session)]: sessions};
}

export function removeSession(history: TasbihHistory, session: TasbihSession): TasbihHistory {
  return {...history, [getSessionMonth(session)]: listOtherSessionsInMonth(history, session)};
}

/** Returns every session, newest first. */
export function listSessions(history: TasbihHistory): TasbihSession[] {
  const months = Object.keys(history).sort().reverse();
  return months.flatMap(month => history[month] ?? []);
}

function sumCounts(sessions: TasbihSession[]): number {
  return sessions.reduce((total, session) => total + session.count, 0);
}

/** `sessions` must be newest first. */
export function calculateTotals(
  sessions: TasbihSession[],
  {getDate}: PrayerCalendar,
  today: IsoDate,
): TasbihTotals {
  function sumCountsSince(firstDate: IsoDate): number {
    const endIndex = sessions.findIndex(({savedAt}) => getDate(new Date(savedAt)) < firstDate);
    return sumCounts(endIndex === -1 ? sessions : sessions.slice(0, endIndex));
  }

  return {
    today: sumCountsSince(today),
    lastSevenDays: sumCountsSince(shiftDate(today, 1 - daysInWeek)),
    allTime: sumCounts(sessions),
  };
}
