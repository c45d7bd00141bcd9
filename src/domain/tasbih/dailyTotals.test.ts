import {JAKARTA} from '../../../dev/scenarios/locations';
import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {listDailyTotals} from './dailyTotals';

function listJakartaTotals(...entries) {
  const sessions = entries.map(([instant, count]) => ({count, savedAt: Date.parse(instant)}));
  return listDailyTotals(sessions, createTestCalendar(JAKARTA), '2027-01-09').map(day => day.total);
}

test("sums the sessions of each of the location's dates", () => {
  const totals = listJakartaTotals(
    ['2027-01-09T12:00+07:00', 33],
    ['2027-01-09T00:00+07:00', 33],
    ['2027-01-08T23:59+07:00', 99],
  );
  expect(totals).toEqual([0, 0, 0, 0, 0, 99, 66]);
});

test('starts six days before today', () => {
  const totals = listJakartaTotals(['2027-01-03T00:00+07:00', 33], ['2027-01-02T23:59+07:00', 99]);
  expect(totals).toEqual([33, 0, 0, 0, 0, 0, 0]);
});
