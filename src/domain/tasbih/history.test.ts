import {JAKARTA} from '../../../dev/scenarios/locations';
import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {addSession, calculateTotals, listSessions} from './history';

function buildSessions(...entries) {
  const sessions = entries.map(([instant, count]) => ({
    id: instant,
    count,
    savedAt: Date.parse(instant),
  }));
  return listSessions(sessions.reduce(addSession, {}));
}

function calculateJakartaTotals(...entries) {
  return calculateTotals(buildSessions(...entries), createTestCalendar(JAKARTA), '2027-01-09');
}

test('lists sessions newest first whatever the insertion order', () => {
  const sessions = buildSessions(['2027-01-05', 3], ['2026-12-31', 1], ['2027-01-02', 2]);
  expect(sessions.map(session => session.count)).toEqual([3, 2, 1]);
});

test('keeps one copy of a session that is added twice', () => {
  expect(buildSessions(['2027-01-05', 3], ['2027-01-05', 3])).toHaveLength(1);
});

test("today's total starts at the location's midnight", () => {
  const totals = calculateJakartaTotals(
    ['2027-01-09T00:00+07:00', 33],
    ['2027-01-08T23:59+07:00', 99],
  );
  expect(totals.today).toBe(33);
});

test('the seven-day total includes today and the six days before', () => {
  const totals = calculateJakartaTotals(
    ['2027-01-03T00:00+07:00', 33],
    ['2027-01-02T23:59+07:00', 99],
  );
  expect(totals).toEqual({today: 0, lastSevenDays: 33, allTime: 132});
});

test('a history that began today counts in every total', () => {
  expect(calculateJakartaTotals(['2027-01-09', 7])).toEqual({
    today: 7,
    lastSevenDays: 7,
    allTime: 7,
  });
});
