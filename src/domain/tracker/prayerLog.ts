import {z} from 'zod';
import {toIsoMonth, type IsoDate, type IsoMonth} from '../calendarDate';
import {PRAYERS, type Prayer} from '../prayer';

export const LOG_STATUSES = ['onTime', 'late', 'missed'] as const;
export type LogStatus = (typeof LOG_STATUSES)[number];

export interface PrayerLog {
  id: string;
  status: LogStatus;
  /** Epoch milliseconds. */
  loggedAt: number;
}

export type DayLogs = Partial<Record<Prayer, PrayerLog>>;

const LOG_FIELD_COUNT = 3;
const VALID_PRAYERS = new Set<unknown>(PRAYERS);
const VALID_STATUSES = new Set<unknown>(LOG_STATUSES);

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isPrayerLog(value: unknown): boolean {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    VALID_STATUSES.has(value.status) &&
    Number.isFinite(value.loggedAt) &&
    Object.keys(value).length === LOG_FIELD_COUNT
  );
}

// A predicate, because nested `z.object` schemas would take most of a long history's load time.
const dayLogsSchema = z.custom<DayLogs>(
  value =>
    isRecord(value) &&
    Object.keys(value).every(key => VALID_PRAYERS.has(key) && isPrayerLog(value[key])),
  'Expected a record of {id, status, loggedAt} by prayer',
);

/** A log's date and prayer are its keys, so a second log of the same prayer cannot be represented. */
export const monthLogsSchema = z.record(z.iso.date(), dayLogsSchema);
export type MonthLogs = z.infer<typeof monthLogsSchema>;

export type LogsByMonth = Record<IsoMonth, MonthLogs>;

const NO_LOGS: DayLogs = {};

export function getDayLogs(logsByMonth: LogsByMonth, date: IsoDate): DayLogs {
  return logsByMonth[toIsoMonth(date)]?.[date] ?? NO_LOGS;
}
