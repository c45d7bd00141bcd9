import {minutesInDay, minutesInHour} from 'date-fns/constants';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';

/** Returns a function that formats an ISO instant as its age, or as a date after one day. */
export function useAgeFormatter(): (instant: string) => string {
  const {t, formatDate} = useLocale();
  const calendar = usePrayerCalendar();
  const now = useNow();
  return instant => {
    const ageMin = differenceInMinutes(now, instant);
    if (ageMin >= minutesInDay) {
      return formatDate(calendar.getDate(new Date(instant)), 'dayMonth');
    }
    if (ageMin >= minutesInHour) {
      return t('friends.age.hours', {count: Math.floor(ageMin / minutesInHour)});
    }
    return ageMin >= 1 ? t('friends.age.minutes', {count: ageMin}) : t('friends.age.justNow');
  };
}
