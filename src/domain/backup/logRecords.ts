import {toIsoMonth} from '../calendarDate';
import {PRAYERS} from '../prayer';
import {getDayLogs, type LogsByMonth} from '../tracker/prayerLog';
import type {LogRecord} from './records';

/** Returns every log with its date and prayer, oldest first. */
export function listLogRecords(logsByMonth: LogsByMonth): LogRecord[] {
  const dates = Object.values(logsByMonth).flatMap(monthLogs => Object.keys(monthLogs));
  return dates.sort().flatMap(date => {
    const dayLogs = getDayLogs(logsByMonth, date);
    return PRAYERS.flatMap(prayer => {
      const log = dayLogs[prayer];
      return log ? {id: log.id, date, prayer, status: log.status, loggedAt: log.loggedAt} : [];
    });
  });
}

/** Returns only the months that gain a log. Where both have a log, the one in `local` is kept. */
export function mergeLogRecords(local: LogsByMonth, imported: LogRecord[]): LogsByMonth {
  const changedMonths: LogsByMonth = {};
  for (const {id, date, prayer, status, loggedAt} of imported) {
    const month = toIsoMonth(date);
    const dayLogs = (changedMonths[month] ?? local[month])?.[date];
    if (!dayLogs?.[prayer]) {
      const monthLogs = changedMonths[month] ?? {...local[month]};
      monthLogs[date] = {...dayLogs, [prayer]: {id, status, loggedAt}};
      changedMonths[month] = monthLogs;
    }
  }
  return changedMonths;
}
