import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {toIsoMonth, type IsoDate, type IsoMonth} from '../domain/calendarDate';
import {
  monthLogsSchema,
  type DayLogs,
  type LogsByMonth,
  type MonthLogs,
} from '../domain/tracker/prayerLog';
import type {LoadableStore, LoadStatus} from './persistedStore';
import type {Persistence} from './persistence';

const KEY_PREFIX = 'prayerLogs/';

interface PrayerLogState {
  /** `ready` once the whole history is loaded. */
  status: LoadStatus;
  logsByMonth: LogsByMonth;
  /** Stored months that are not in `logsByMonth`; null until the stored keys are listed. */
  unreadMonths: IsoMonth[] | null;
}

export interface PrayerLogStore
  extends StoreApi<PrayerLogState>, Pick<LoadableStore, 'load' | 'unload'> {
  /** Loads only `firstMonth` and later months. */
  loadSince: (firstMonth: IsoMonth) => Promise<void>;
  /** Returns false and changes nothing if the month is unread, so it is never overwritten. */
  updateMonth: (month: IsoMonth, getNextLogs: (logs: MonthLogs) => MonthLogs) => boolean;
  updateDay: (date: IsoDate, getNextLogs: (logs: DayLogs) => DayLogs) => boolean;
}

function isMonthLoaded({unreadMonths}: PrayerLogState, month: IsoMonth): boolean {
  return unreadMonths !== null && !unreadMonths.includes(month);
}

async function listStoredMonths(persistence: Persistence): Promise<IsoMonth[] | null> {
  const keys = await persistence.listKeys();
  return keys.isReadable
    ? keys.value.filter(key => key.startsWith(KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length))
    : null;
}

/** Reads one month at a time, so that a long history never blocks the JavaScript thread. */
async function readMonths(persistence: Persistence, months: IsoMonth[]): Promise<LogsByMonth> {
  const logsByMonth: LogsByMonth = {};
  for (const month of months) {
    const result = await persistence.readDocument(KEY_PREFIX + month, monthLogsSchema);
    if (result.isReadable) {
      logsByMonth[month] = result.value ?? {};
    }
  }
  return logsByMonth;
}

/** Creates the store of all prayer logs, persisted as one document per month. */
export function createPrayerLogStore(persistence: Persistence): PrayerLogStore {
  const store = createStore<PrayerLogState>(() => ({
    status: 'loading',
    logsByMonth: {},
    unreadMonths: null,
  }));
  const loadMutex = new Mutex();

  async function loadMonths(isRequested: (month: IsoMonth) => boolean): Promise<void> {
    const months = store.getState().unreadMonths ?? (await listStoredMonths(persistence));
    if (months === null) {
      store.setState({status: 'failed'});
      return;
    }
    const newLogs = await readMonths(persistence, months.filter(isRequested));
    const unreadMonths = months.filter(month => !(month in newLogs));
    const progressStatus = unreadMonths.length === 0 ? 'ready' : store.getState().status;
    store.setState(({logsByMonth}) => ({
      status: unreadMonths.some(isRequested) ? 'failed' : progressStatus,
      logsByMonth: unreadMonths.length < months.length ? {...logsByMonth, ...newLogs} : logsByMonth,
      unreadMonths,
    }));
  }

  function updateMonth(month: IsoMonth, getNextLogs: (logs: MonthLogs) => MonthLogs): boolean {
    const state = store.getState();
    if (!isMonthLoaded(state, month)) {
      return false;
    }
    const monthLogs = getNextLogs(state.logsByMonth[month] ?? {});
    persistence.writeDocument(KEY_PREFIX + month, monthLogs);
    store.setState({logsByMonth: {...state.logsByMonth, [month]: monthLogs}});
    return true;
  }

  return {
    ...store,
    load: () => loadMutex.runExclusive(() => loadMonths(() => true)),
    loadSince: firstMonth => loadMutex.runExclusive(() => loadMonths(month => month >= firstMonth)),
    unload: () => store.setState(store.getInitialState()),
    updateMonth,
    updateDay: (date, getNextLogs) =>
      updateMonth(toIsoMonth(date), logs => ({...logs, [date]: getNextLogs(logs[date] ?? {})})),
  };
}
