import {isFriday} from '../../domain/calendarDate';
import {convertToHijriDate} from '../../domain/hijri';
import type {PrayerCalendar} from '../../domain/prayerCalendar';
import {getCityLabel, type SavedLocation} from '../../domain/savedLocation';
import type {WidgetLocale} from '../../domain/widgets/buildSnapshot';
import type {Locale} from '../../i18n/locale';

const DAY_PERIOD_SUFFIX = /\s.*/;

/** Names and Hijri dates are memoized: formatting each occurrence would take longer than a frame. */
export function createWidgetLocale(
  locale: Locale,
  calendar: PrayerCalendar,
  location: SavedLocation,
): WidgetLocale {
  const {t} = locale;
  const textByKey: Record<string, string> = {};
  return {
    isRightToLeft: locale.direction === 'rtl',
    labels: {
      city: getCityLabel(location, locale.language),
      nextPrayer: t('widgets.nextPrayer'),
      prayed: t('widgets.prayed'),
      openTitle: t('widgets.openTitle'),
      openMessage: t('widgets.openMessage'),
    },
    formatTime: instant => locale.formatTime(instant, calendar),
    formatShortTime: instant => locale.formatTime(instant, calendar).replace(DAY_PERIOD_SUFFIX, ''),
    formatTimeName: (name, date) => {
      const key = name === 'dhuhr' && isFriday(date) ? 'jumuah' : name;
      return (textByKey[key] ??= locale.formatTimeName(name, date));
    },
    formatHijriDate: date =>
      (textByKey[date] ??= locale.formatHijriDate(convertToHijriDate(date, calendar.hijriOffset))),
  };
}
