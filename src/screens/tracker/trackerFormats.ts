import {toIsoMonth, type IsoDate} from '../../domain/calendarDate';
import {PRAYERS} from '../../domain/prayer';
import {PRAYER_STATUSES} from '../../domain/tracker/prayerStatus';
import {countStatuses} from '../../domain/tracker/rates';
import type {TrackedDay} from '../../domain/tracker/trackedDays';
import type {TrackingPause} from '../../domain/tracker/trackingPause';
import type {Locale} from '../../i18n/locale';

export function formatPercent({t}: Locale, value: number | null): string {
  return value === null ? '–' : t('tracker.percent', {value});
}

/** As `formatPercent`, for screen readers. */
export function describePercent(locale: Locale, value: number | null): string {
  return value === null ? locale.t('tracker.noRate') : formatPercent(locale, value);
}

/** Accepts an `IsoMonth` too. */
export function formatYear(date: IsoDate): string {
  return date.slice(0, 4);
}

/** Appends the year of `date` to `text`, unless it is the year of `today`. */
export function appendPastYear(text: string, date: IsoDate, today: IsoDate): string {
  return formatYear(date) === formatYear(today) ? text : `${text} ${formatYear(date)}`;
}

export function formatDateRange(
  {formatDate}: Locale,
  {firstDate, lastDate}: {firstDate: IsoDate; lastDate: IsoDate},
  style: 'dayMonth' | 'shortDayMonth',
): string {
  const firstStyle = toIsoMonth(firstDate) === toIsoMonth(lastDate) ? 'day' : style;
  const end = formatDate(lastDate, style);
  return firstDate === lastDate ? end : `${formatDate(firstDate, firstStyle)} – ${end}`;
}

/** Names the date and the status of each prayer, for screen readers. */
export function describeDay(
  {t, formatDate, formatTimeName}: Locale,
  {date, statuses}: TrackedDay,
): string {
  const names = PRAYERS.map(prayer => formatTimeName(prayer, date));
  const cells = statuses.map(
    (status, index) => `${names[index]} ${t(`tracker.statuses.${status}`)}`,
  );
  return [formatDate(date, 'weekdayDayMonth'), ...cells].join(t('tracker.listSeparator'));
}

/** Returns text such as "On time 4, Late 1". */
export function formatDayFigures({t}: Locale, day: TrackedDay): string {
  const counts = countStatuses([day]);
  return PRAYER_STATUSES.filter(status => counts[status] > 0)
    .map(status =>
      t('tracker.chart.figure', {status: t(`tracker.statuses.${status}`), value: counts[status]}),
    )
    .join(t('tracker.listSeparator'));
}

export function formatPauseStart(
  {t, formatDate, formatTimeName}: Locale,
  {start}: TrackingPause,
): string {
  return t('tracker.pause.since', {
    prayer: formatTimeName(start.prayer, start.date),
    date: formatDate(start.date, 'dayMonth'),
  });
}
