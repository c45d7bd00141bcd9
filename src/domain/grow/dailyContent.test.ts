import {listDates} from '../calendarDate';
import {selectDailyContent} from './dailyContent';

test('selects each kind by day of year modulo its own size', () => {
  const {verse, hadith, dua, reminder} = selectDailyContent('2027-05-10');
  expect([verse.id, hadith.id, dua.id, reminder.id]).toEqual([
    1001 + 130,
    2001 + 2,
    3001 + 59,
    4001 + 10,
  ]);
});

test('repeats no verse within a leap year', () => {
  const verseIds = listDates('2028-01-01', 366).map(date => selectDailyContent(date).verse.id);
  expect(new Set(verseIds).size).toBe(366);
});
