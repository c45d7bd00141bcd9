import {getDayOfYear} from 'date-fns/getDayOfYear';
import {parseISO} from 'date-fns/parseISO';
import {loadDuas, loadHadith, loadReminders, loadVerses} from '../../content/loaders';
import type {Dua, Hadith, Reminder, Verse} from '../../content/types';
import type {IsoDate} from '../calendarDate';
import {getCyclicEntry} from '../getCyclicEntry';

interface DailySelection {
  verse: Verse;
  hadith: Hadith;
  dua: Dua;
  reminder: Reminder;
}

export function selectDailyEntry<Entry>(entries: Entry[], date: IsoDate): Entry {
  return getCyclicEntry(entries, getDayOfYear(parseISO(date)));
}

export function selectDailyContent(date: IsoDate): DailySelection {
  return {
    verse: selectDailyEntry(loadVerses(), date),
    hadith: selectDailyEntry(loadHadith(), date),
    dua: selectDailyEntry(loadDuas(), date),
    reminder: selectDailyEntry(loadReminders(), date),
  };
}
