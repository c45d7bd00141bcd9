import {getDayOfYear} from 'date-fns/getDayOfYear';
import {parseISO} from 'date-fns/parseISO';
import {loadDuas, loadHadith, loadReminders, loadVerses} from '../../content/loaders';
import type {Dua, Hadith, Reminder, Verse} from '../../content/types';
import type {IsoDate} from '../calendarDate';

interface DailySelection {
  verse: Verse;
  hadith: Hadith;
  dua: Dua;
  reminder: Reminder;
}

/** Returns the entry at `index` modulo the length of `entries`. */
export function getCyclicEntry<Entry>(entries: readonly Entry[], index: number): Entry {
  const entry = entries[index % entries.length];
  if (entry === undefined) {
    throw new RangeError(`No entry at index ${index} of a list of length ${entries.length}`);
  }
  return entry;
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
