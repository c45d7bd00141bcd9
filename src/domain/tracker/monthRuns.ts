import {listMonthDates, type IsoDate, type IsoMonth} from '../calendarDate';
import {PRAYERS} from '../prayer';
import {getDayLogs, type DayLogs} from './prayerLog';
import {isPrayed, listDayStatuses, type TrackerHistory} from './prayerStatus';
import {listPausesBetween, type TrackingPause} from './trackingPause';

/** Complete dates, in order, with no streak-breaking day between them. */
type Run = IsoDate[];

const cacheByMonth = new Map<IsoMonth, {inputs: unknown[]; runs: Run[]}>();
const pauseIndexes = new WeakMap<TrackingPause[], Record<IsoMonth, TrackingPause[]>>();

export function isDayComplete(logs: DayLogs): boolean {
  return PRAYERS.every(prayer => logs[prayer] && isPrayed(logs[prayer].status));
}

function isDayExcused(history: TrackerHistory, date: IsoDate): boolean {
  const statuses = listDayStatuses(history, date);
  return statuses.includes('excused') && !statuses.includes('missed');
}

function listMonthPauses(pauses: TrackingPause[], month: IsoMonth): TrackingPause[] {
  const pausesByMonth = pauseIndexes.get(pauses) ?? {};
  pauseIndexes.set(pauses, pausesByMonth);
  pausesByMonth[month] ??= listPausesBetween(pauses, `${month}-01`, `${month}-31`);
  return pausesByMonth[month];
}

function splitIntoRuns(history: TrackerHistory, month: IsoMonth): Run[] {
  const today = history.currentSlot.date;
  let run: Run = [];
  const runs = [run];
  for (const date of listMonthDates(month).filter(monthDate => monthDate <= today)) {
    if (isDayComplete(getDayLogs(history.logsByMonth, date))) {
      run.push(date);
    } else if (date < today && !isDayExcused(history, date)) {
      run = [];
      runs.push(run);
    }
  }
  return runs;
}

/**
 * Splits `month` at each day that breaks a streak. The first run continues the previous month's
 * last run, and any run can be empty. Memoized, so a new log recomputes only its own month.
 */
export function listMonthRuns(history: TrackerHistory, month: IsoMonth): Run[] {
  const {logsByMonth, trackingStart, currentSlot} = history;
  const pauses = listMonthPauses(history.pauses, month);
  const today = currentSlot.date.startsWith(month) ? currentSlot.date : null;
  const inputs = [logsByMonth[month], trackingStart, today, pauses.length, ...pauses];
  const cached = cacheByMonth.get(month);
  if (cached?.inputs.every((input, index) => input === inputs[index])) {
    return cached.runs;
  }
  const runs = splitIntoRuns({...history, pauses}, month);
  cacheByMonth.set(month, {inputs, runs});
  return runs;
}
