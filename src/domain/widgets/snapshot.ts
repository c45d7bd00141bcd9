import type {SkyPhase} from '../dayPeriod';

/** The widgets ignore a snapshot of any other version. Raise it in Swift and Kotlin too. */
export const WIDGET_SNAPSHOT_VERSION = 1;

/** Missed, excused and unlogged prayers are all `unmarked`, so a widget never reveals a pause. */
export type WidgetMark = 'prayed' | 'unmarked' | 'sunrise';

export interface WidgetTime {
  name: string;
  time: string;
  mark: WidgetMark;
}

export interface WidgetDay {
  times: WidgetTime[];
}

/** What the widgets show from `startsAtMs` until just before `endsAtMs`, in epoch milliseconds. */
export interface WidgetEntry {
  startsAtMs: number;
  endsAtMs: number;
  /** Index into `WidgetSnapshot.days`. */
  dayIndex: number;
  hijriDate: string;
  sky: SkyPhase;
  nextName: string;
  nextTime: string;
  /** Index of the next prayer in the day's `times`, or -1 if it belongs to another date. */
  nextIndex: number;
}

interface WidgetLabels {
  city: string;
  nextPrayer: string;
  prayed: string;
  openTitle: string;
  openMessage: string;
}

/** Everything that the native widgets read. Every text is already localized. */
export interface WidgetSnapshot {
  version: number;
  isRightToLeft: boolean;
  labels: WidgetLabels;
  days: WidgetDay[];
  /** Contiguous and in chronological order. */
  entries: WidgetEntry[];
}
