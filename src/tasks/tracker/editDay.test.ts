import {seedEstablishedUser, seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext} from '../../../dev/testing/testContext';
import {listDayStatuses} from '../../domain/tracker/prayerStatus';
import {calculateStreaks} from '../../domain/tracker/streaks';
import {markUnloggedOnTime, removeLog, setPrayerStatus} from './editDay';
import {getTrackerHistory} from './getTrackerHistory';
import {findLog} from './writeLog';

test.each([
  ['day 7 is editable', '2027-01-09T15:00:00Z', '2027-01-02', 'late'],
  ['day 8 is read-only', '2027-01-09T15:00:00Z', '2027-01-01', undefined],
  ['day 7 stays editable after midnight', '2027-01-10T06:00:00Z', '2027-01-02', 'late'],
  ['day 7 becomes read-only at Fajr', '2027-01-10T06:01:00Z', '2027-01-02', undefined],
  ['a prayer that has not started is refused', '2027-01-09T15:00:00Z', '2027-01-09', undefined],
])('%s', async (_, now, date, expected) => {
  const context = await createTestContext({now, seed: seedNewUser});
  const slot = {date, prayer: 'isha'};
  setPrayerStatus(context, slot, 'late');
  expect(findLog(context, slot)?.status).toBe(expected);
});

test('a log of a read-only day cannot be removed', async () => {
  const context = await createTestContext({seed: seedEstablishedUser});
  const slot = {date: '2027-01-01', prayer: 'isha'};
  removeLog(context, slot);
  expect(findLog(context, slot)).toBeDefined();
});

test('marking the rest fills only started prayers without a log', async () => {
  const context = await createTestContext({seed: seedNewUser});
  setPrayerStatus(context, {date: '2027-01-09', prayer: 'fajr'}, 'missed');
  markUnloggedOnTime(context, '2027-01-09');
  expect(listDayStatuses(getTrackerHistory(context), '2027-01-09')).toEqual([
    'missed',
    'onTime',
    'onTime',
    'upcoming',
    'upcoming',
  ]);
});

test('filling in yesterday repairs the streak', async () => {
  const context = await createTestContext({seed: seedEstablishedUser});
  removeLog(context, {date: '2027-01-08', prayer: 'isha'});
  expect(calculateStreaks(getTrackerHistory(context)).current).toBe(0);
  markUnloggedOnTime(context, '2027-01-08');
  expect(calculateStreaks(getTrackerHistory(context)).current).toBe(12);
});
