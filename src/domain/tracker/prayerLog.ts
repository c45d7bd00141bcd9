import {z} from 'zod';
import {toIsoMonth, type IsoDate, type IsoMonth} from '../calendarDate';

export const LOG_STATUSES = ['onTime', 'late', 'missed'] as const;
export type LogStatus = (typeof LOG_STATUSES)[number];

const prayerLogSchema = z.object({
  id: z.string(),
  status: z.enum(LOG_STATUSES),
  /** Epoch milliseconds. */
  loggedAt: z.number(),
});
export type PrayerLog = z.infer<typeof prayerLogSchema>;

const dayLogsSchema = z
  .object({
    fajr: prayerLogSchema,
    dhuhr: prayerLogSchema,
    asr: prayerLogSchema,
    maghrib: prayerLogSchema,
    isha: prayerLogSchema,
  })
  .partial();
export type DayLogs = z.infer<typeof dayLogsSchema>;

/** A log's date and prayer are its keys, so a second log of the same prayer cannot be represented. */
export const monthLogsSchema = z.record(z.iso.date(), dayLogsSchema);
export type MonthLogs = z.infer<typeof monthLogsSchema>;

export type LogsByMonth = Record<IsoMonth, MonthLogs>;

const NO_LOGS: DayLogs = {};

export function getDayLogs(logsByMonth: LogsByMonth, date: IsoDate): DayLogs {
  return logsByMonth[toIsoMonth(date)]?.[date] ?? NO_LOGS;
}
