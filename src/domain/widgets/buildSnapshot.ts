import {shiftDate, type IsoDate} from '../calendarDate';
import type {NamedTime, SkyPhase} from '../dayPeriod';
import {TIME_NAMES, type TimeName} from '../prayer';
import type {PrayerCalendar} from '../prayerCalendar';
import {getDayLogs, type DayLogs, type LogsByMonth} from '../tracker/prayerLog';
import {isPrayed} from '../tracker/prayerStatus';
import {listDaySpans, type Span} from './listDaySpans';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetDay,
  type WidgetEntry,
  type WidgetMark,
  type WidgetSnapshot,
} from './snapshot';

const SNAPSHOT_DAY_COUNT = 30;

const SKY_BY_LATEST_TIME: Record<TimeName, SkyPhase> = {
  fajr: 'dawn',
  sunrise: 'day',
  dhuhr: 'day',
  asr: 'day',
  maghrib: 'sunset',
  isha: 'night',
};

export interface WidgetLocale extends Pick<WidgetSnapshot, 'isRightToLeft' | 'labels'> {
  formatTime: (instant: Date) => string;
  /** Omits AM and PM, for which a column has no room. */
  formatShortTime: (instant: Date) => string;
  formatTimeName: (name: TimeName, date: IsoDate) => string;
  formatHijriDate: (date: IsoDate) => string;
}

interface SnapshotInputs {
  calendar: PrayerCalendar;
  logsByMonth: LogsByMonth;
  locale: WidgetLocale;
}

function getMark(logs: DayLogs, name: TimeName): WidgetMark {
  if (name === 'sunrise') {
    return 'sunrise';
  }
  const log = logs[name];
  return log && isPrayed(log.status) ? 'prayed' : 'unmarked';
}

function buildDay({calendar, logsByMonth, locale}: SnapshotInputs, date: IsoDate): WidgetDay {
  const times = calendar.getTimes(date);
  const logs = getDayLogs(logsByMonth, date);
  return {
    times: TIME_NAMES.map(name => ({
      name: locale.formatTimeName(name, date),
      time: locale.formatShortTime(times[name]),
      mark: getMark(logs, name),
    })),
  };
}

/** Returns the civil date of the daytime of the Hijri day in progress, which begins at Maghrib. */
function getHijriDaytimeDate({date, name}: NamedTime): IsoDate {
  return name === 'maghrib' || name === 'isha' ? shiftDate(date, 1) : date;
}

function buildEntry(
  locale: WidgetLocale,
  {startsAtMs, endsAtMs, latestTime, nextPrayer}: Span,
  {date, dayIndex}: {date: IsoDate; dayIndex: number},
): WidgetEntry {
  return {
    startsAtMs,
    endsAtMs,
    dayIndex,
    hijriDate: locale.formatHijriDate(getHijriDaytimeDate(latestTime)),
    sky: SKY_BY_LATEST_TIME[latestTime.name],
    nextName: locale.formatTimeName(nextPrayer.name, nextPrayer.date),
    nextTime: locale.formatTime(nextPrayer.instant),
    nextIndex: nextPrayer.date === date ? TIME_NAMES.indexOf(nextPrayer.name) : -1,
  };
}

/** Describes the widgets for 30 days, from the location's latest midnight. */
export function buildSnapshot(inputs: SnapshotInputs, now: Date): WidgetSnapshot {
  const {calendar, locale} = inputs;
  const days = listDaySpans(calendar, calendar.getDate(now), SNAPSHOT_DAY_COUNT);
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    isRightToLeft: locale.isRightToLeft,
    labels: locale.labels,
    days: days.map(({date}) => buildDay(inputs, date)),
    entries: days.flatMap(({date, spans}, dayIndex) =>
      spans.map(span => buildEntry(locale, span, {date, dayIndex})),
    ),
  };
}
