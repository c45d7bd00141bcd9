import 'intl-pluralrules';
import {millisecondsInMinute} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {createInstance, type TFunction} from 'i18next';
import {isFriday, type IsoDate} from '../domain/calendarDate';
import type {HijriDate} from '../domain/hijri';
import type {Language} from '../domain/language';
import type {TimeName} from '../domain/prayer';
import type {PrayerCalendar} from '../domain/prayerCalendar';
import {CALENDAR_FORMATS, type DateStyle} from './calendarFormats';
import {ar} from './locales/ar';
import {en} from './locales/en';

interface LocaleOptions {
  language: Language;
  uses24HourClock: boolean;
}

type OffsetSource = Pick<PrayerCalendar, 'getUtcOffsetMin'>;

/** Translation and formatting for one language. Digits are 0–9 in every language. */
export interface Locale {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: TFunction;
  /** Formats `instant` as wall-clock time in `zone`, which is a prayer calendar or the device clock. */
  formatTime: (instant: Date, zone: OffsetSource) => string;
  formatDate: (date: IsoDate, style: DateStyle) => string;
  formatHijriDate: (hijriDate: HijriDate) => string;
  /** Returns the name of a time on `date`: Friday's Dhuhr is Jumu'ah. */
  formatTimeName: (name: TimeName, date: IsoDate) => string;
}

const NO_BREAK_SPACE = '\u00A0';

const i18n = createInstance();
void i18n.init({
  resources: {en: {translation: en}, ar: {translation: ar}},
  lng: 'en',
  initAsync: false,
  // There is one namespace, so keys need not be searched for a prefix on every call.
  nsSeparator: false,
  // React Native renders text, not markup.
  interpolation: {escapeValue: false},
});

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createLocale({language, uses24HourClock}: LocaleOptions): Locale {
  const t = i18n.getFixedT(language);
  const {dateLocale, datePatterns, amSuffix, pmSuffix, hijriMonthNames} =
    CALENDAR_FORMATS[language];
  // Looked up once: a month of times repeats these names hundreds of times.
  const timeNames = t('common.times', {returnObjects: true});

  function formatTime(instant: Date, zone: OffsetSource): string {
    const wallClock = new Date(
      instant.getTime() + zone.getUtcOffsetMin(instant) * millisecondsInMinute,
    );
    const hours = wallClock.getUTCHours();
    const minutes = padTwoDigits(wallClock.getUTCMinutes());
    return uses24HourClock
      ? `${padTwoDigits(hours)}:${minutes}`
      : `${hours % 12 || 12}:${minutes}${NO_BREAK_SPACE}${hours < 12 ? amSuffix : pmSuffix}`;
  }

  return {
    language,
    direction: language === 'ar' ? 'rtl' : 'ltr',
    t,
    formatTime,
    formatDate: (date, style) => format(parseISO(date), datePatterns[style], {locale: dateLocale}),
    formatHijriDate: ({year, month, day}) => `${day} ${hijriMonthNames[month - 1]} ${year}`,
    formatTimeName: (name, date) => timeNames[name === 'dhuhr' && isFriday(date) ? 'jumuah' : name],
  };
}
