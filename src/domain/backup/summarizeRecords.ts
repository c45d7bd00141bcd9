import type {IsoDate} from '../calendarDate';
import type {BackupRecords} from './records';

export const RECORD_KINDS = [
  'pauses',
  'savedItems',
  'challenges',
  'lessons',
  'tasbihSessions',
  'tasbihPhrases',
  'zakatCalculations',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

interface RecordSummary {
  logCount: number;
  /** Null if there are no logs. */
  logPeriod: {firstDate: IsoDate; lastDate: IsoDate} | null;
  countsByKind: Record<RecordKind, number>;
}

export function summarizeRecords(records: BackupRecords): RecordSummary {
  const dates = [...new Set(records.prayerLogs.map(({date}) => date))].sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  return {
    logCount: records.prayerLogs.length,
    logPeriod: firstDate && lastDate ? {firstDate, lastDate} : null,
    countsByKind: {
      pauses: records.pauses.length,
      savedItems: records.savedItems.length,
      challenges: records.challengeCompletions.length,
      lessons: records.lessonProgress.finished.length,
      tasbihSessions: records.tasbihSessions.length,
      tasbihPhrases: records.tasbihPhrases.length,
      zakatCalculations: records.zakatCalculations.length,
    },
  };
}
