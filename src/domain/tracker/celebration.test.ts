import {shiftDate} from '../calendarDate';
import {getNextCelebration} from './celebration';

const TODAY = '2027-01-09';
const OPEN = {milestone: 7, date: TODAY, isDismissed: false};
const DISMISSED = {...OPEN, isDismissed: true};

function applyStreak(latest, current, today = TODAY) {
  const streaks = {
    current,
    best: current,
    firstDate: shiftDate(today, 1 - current),
    lastDate: today,
  };
  return getNextCelebration(latest, streaks, today);
}

test.each([3, 7, 14, 30, 40, 100, 365])('a streak of %d days is celebrated', milestone => {
  expect(applyStreak(null, milestone)).toEqual({...OPEN, milestone});
});

test.each([0, 2, 6, 10, 364])('a streak of %d days is not celebrated', dayCount => {
  expect(applyStreak(null, dayCount)).toBeNull();
});

test('a streak that jumps just past a milestone is celebrated', () => {
  expect(applyStreak(null, 9)).toEqual(OPEN);
});

test('a celebration stays open for its day', () => {
  expect(applyStreak(OPEN, 7)).toBe(OPEN);
});

test('a celebration closes on the next day', () => {
  expect(applyStreak(OPEN, 8, '2027-01-10')).toEqual(DISMISSED);
});

test('removing and restoring the last log does not celebrate again', () => {
  expect(applyStreak(applyStreak(OPEN, 6), 7)).toEqual(DISMISSED);
});

test('the next milestone of the same streak is celebrated', () => {
  expect(applyStreak(DISMISSED, 14, '2027-01-16')).toMatchObject({
    milestone: 14,
    isDismissed: false,
  });
});

test('a new streak celebrates its own milestones', () => {
  expect(applyStreak(DISMISSED, 3, '2027-01-13')).toMatchObject({milestone: 3, isDismissed: false});
});
