import {daysInWeek} from 'date-fns/constants';
import {listDates, shiftDate, type IsoDate} from '../calendarDate';
import type {PrayerCalendar} from '../prayerCalendar';
import type {TasbihSession} from './history';

interface DailyTotal {
  date: IsoDate;
  total: number;
}

/** Returns the week that ends on `today`, oldest day first. `sessions` must be newest first. */
export function listDailyTotals(
  sessions: TasbihSession[],
  {getDate}: PrayerCalendar,
  today: IsoDate,
): DailyTotal[] {
  const firstDate = shiftDate(today, 1 - daysInWeek);
  const totalsByDate: Record<IsoDate, number> = {};
  for (const {savedAt, count} of sessions) {
    const date = getDate(new Date(savedAt));
    if (date < firstDate) {
      break;
    }
    totalsByDate[date] = (totalsByDate[date] ?? 0) + count;
  }
  return listDates(firstDate, daysInWeek).map(date => ({date, total: totalsByDate[date] ?? 0}));
}
