import {createTestHistory, repeatDay} from '../../../dev/testing/testHistory';
import {getFirstBrowsableDate, listPauseBounds, listUnloggedSlots} from './editWindow';

test('pause bounds run from Fajr seven days ago to the next prayer', () => {
  const slots = listPauseBounds({date: '2027-01-09', prayer: 'isha'});
  expect([slots[0], slots.at(-1)]).toEqual([
    {date: '2027-01-02', prayer: 'fajr'},
    {date: '2027-01-10', prayer: 'fajr'},
  ]);
});

test('unlogged slots exclude excused prayers and those marked missed', () => {
  expect(listUnloggedSlots(createTestHistory(['lm-pp']), '2027-01-09')).toEqual([
    {date: '2027-01-09', prayer: 'asr'},
  ]);
});

test('a new user can page to the start of the edit window', () => {
  expect(getFirstBrowsableDate(createTestHistory(['-----']))).toBe('2027-01-02');
});

test('paging reaches logs from before the start of tracking', () => {
  const history = createTestHistory(repeatDay('ooooo', 20));
  expect(getFirstBrowsableDate({...history, trackingStart: history.currentSlot})).toBe(
    '2026-12-21',
  );
});
