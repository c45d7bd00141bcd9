import {
  getSessionMonth,
  listSessions,
  type TasbihHistory,
  type TasbihSession,
} from '../tasbih/history';
import {listNewEntries} from './mergeById';

/** Merges by id. A month that gains no session keeps its reference, so it is not rewritten. */
export function mergeSessions(local: TasbihHistory, imported: TasbihSession[]): TasbihHistory {
  const newSessions = listNewEntries(listSessions(local), imported);
  const changedMonths: TasbihHistory = {};
  for (const session of newSessions) {
    const month = getSessionMonth(session);
    const monthSessions = changedMonths[month] ?? [...(local[month] ?? [])];
    monthSessions.push(session);
    changedMonths[month] = monthSessions;
  }
  for (const monthSessions of Object.values(changedMonths)) {
    monthSessions.sort((first, second) => second.savedAt - first.savedAt);
  }
  return newSessions.length === 0 ? local : {...local, ...changedMonths};
}
