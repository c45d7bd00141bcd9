import type {Locale as DateLocale} from 'date-fns';
import {ar} from 'date-fns/locale/ar';
import {enGB} from 'date-fns/locale/en-GB';
import type {Language} from '../domain/language';

/** date-fns patterns by style. */
const DATE_PATTERNS = {
  weekdayDayMonth: 'EEEE d MMMM',
  dayMonthYear: 'd MMMM yyyy',
  dayMonth: 'd MMMM',
  shortDayMonth: 'd MMM',
  monthYear: 'LLLL yyyy',
  shortWeekday: 'EEE',
  narrowWeekday: 'EEEEE',
  day: 'd',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

interface CalendarFormat {
  dateLocale: DateLocale;
  datePatterns: Record<DateStyle, string>;
  amSuffix: string;
  pmSuffix: string;
  hijriMonthNames: string[];
}

export const CALENDAR_FORMATS: Record<Language, CalendarFormat> = {
  en: {
    dateLocale: enGB,
    datePatterns: DATE_PATTERNS,
    amSuffix: 'AM',
    pmSuffix: 'PM',
    hijriMonthNames: [
      'Muharram',
      'Safar',
      'Rabi’ al-Awwal',
      'Rabi’ al-Thani',
      'Jumada al-Ula',
      'Jumada al-Akhirah',
      'Rajab',
      'Sha’ban',
      'Ramadan',
      'Shawwal',
      'Dhu al-Qa’dah',
      'Dhu al-Hijjah',
    ],
  },
  ar: {
    dateLocale: ar,
    // Arabic month names are not abbreviated.
    datePatterns: {...DATE_PATTERNS, shortDayMonth: DATE_PATTERNS.dayMonth},
    amSuffix: 'ص',
    pmSuffix: 'م',
    hijriMonthNames: [
      'محرم',
      'صفر',
      'ربيع الأول',
      'ربيع الآخر',
      'جمادى الأولى',
      'جمادى الآخرة',
      'رجب',
      'شعبان',
      'رمضان',
      'شوال',
      'ذو القعدة',
      'ذو الحجة',
    ],
  },
};
