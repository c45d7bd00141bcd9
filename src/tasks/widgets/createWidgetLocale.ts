import {convertToHijriDate} from '../../domain/hijri';
import type {PrayerCalendar} from '../../domain/prayerCalendar';
import {getCityLabel, type SavedLocation} from '../../domain/savedLocation';
import type {WidgetLocale} from '../../domain/widgets/buildSnapshot';
import type {Locale} from '../../i18n/locale';

const DAY_PERIOD_SUFFIX = /\s.*/;

/** Hijri dates are memoized, because each appears in several entries. */
export function createWidgetLocale(
  locale: Locale,
  calendar: PrayerCalendar,
  location: SavedLocation,
): WidgetLocale {
  const {t} = locale;
  const hijriTextByDate: Record<string, string> = {};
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
    formatTimeName: locale.formatTimeName,
    formatHijriDate: date =>
      (hijriTextByDate[date] ??= locale.formatHijriDate(
        convertToHijriDate(date, calendar.hijriOffset),
      )),
  };
}
