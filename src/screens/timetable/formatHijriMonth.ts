import {listMonthDates, type IsoMonth} from '../../domain/calendarDate';
import {convertToHijriDate, type HijriDate} from '../../domain/hijri';
import type {Language} from '../../domain/language';
import {CALENDAR_FORMATS} from '../../i18n/calendarFormats';

export function formatHijriMonth({year, month}: HijriDate, language: Language): string {
  return `${CALENDAR_FORMATS[language].hijriMonthNames[month - 1]} ${year}`;
}

/** Returns the names of the Hijri months that overlap `month`, such as "Rajab – Sha’ban". */
export function formatHijriMonthRange(
  month: IsoMonth,
  offsetDays: number,
  language: Language,
): string {
  const {hijriMonthNames} = CALENDAR_FORMATS[language];
  const names = listMonthDates(month).map(
    date => hijriMonthNames[convertToHijriDate(date, offsetDays).month - 1],
  );
  return [...new Set(names)].join(' – ');
}
