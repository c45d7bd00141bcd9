import fc from 'fast-check';
import {createTestHistory, repeatDay} from '../../../dev/testing/testHistory';
import {calculateStreaks, countCompleteDays} from './streaks';

const FULL = 'ooooo';

describe('current streak', () => {
  test.each([
    ['is 0 without logs', ['-----'], 0],
    ['is kept while today is incomplete', [FULL, FULL, FULL, 'o----'], 3],
    ['includes today once it is complete', [FULL, FULL], 2],
    ['counts late prayers', ['lllll', 'ololo'], 2],
    ['ends at an unlogged prayer of yesterday', [FULL, 'oooo-', 'o----'], 0],
    ['ends at a prayer marked missed yesterday', [FULL, 'moooo', FULL], 1],
    ['is kept while a prayer marked missed today can be made up', [FULL, 'm----'], 1],
    ['skips paused days', [...repeatDay(FULL, 10), ...repeatDay('ppppp', 6), FULL, FULL], 12],
    ['skips the days on which a pause starts and ends', [FULL, 'ooppp', 'pppoo', FULL], 2],
    ['ends on a paused day with a missed prayer', [FULL, 'o-ppp', FULL], 1],
    ['continues over New Year', repeatDay(FULL, 15), 15],
    ['continues over a paused month without logs', [FULL, ...repeatDay('ppppp', 45), FULL], 2],
    ['ends at a month without logs', [FULL, ...repeatDay('-----', 31), ...repeatDay(FULL, 9)], 9],
  ])('%s', (_, patterns, expected) => {
    expect(calculateStreaks(createTestHistory(patterns)).current).toBe(expected);
  });

  test('continues over a leap day', () => {
    expect(calculateStreaks(createTestHistory(repeatDay(FULL, 3), '2028-03-01')).current).toBe(3);
  });

  test('includes days filled in from before onboarding', () => {
    const history = createTestHistory([FULL, FULL, '-----']);
    expect(calculateStreaks({...history, trackingStart: history.currentSlot}).current).toBe(2);
  });

  test('ignores later logs when the clock is set backwards', () => {
    const history = createTestHistory(repeatDay(FULL, 15));
    calculateStreaks(history);
    const currentSlot = {date: '2026-12-28', prayer: 'isha'};
    expect(calculateStreaks({...history, currentSlot}).current).toBe(3);
  });

  test('is repaired by a pause backdated into the previous month', () => {
    const history = createTestHistory([FULL, '-----', FULL], '2027-01-01');
    const {pauses} = createTestHistory([FULL, 'ppppp', FULL], '2027-01-01');
    calculateStreaks(history);
    expect(calculateStreaks({...history, pauses}).current).toBe(2);
  });

  test('ends when an incomplete last day of the month passes', () => {
    const history = createTestHistory([FULL, 'oooo-'], '2026-12-31');
    calculateStreaks(history);
    const currentSlot = {date: '2027-01-01', prayer: 'fajr'};
    expect(calculateStreaks({...history, currentSlot}).current).toBe(0);
  });

  test('spans its first and last complete dates', () => {
    expect(calculateStreaks(createTestHistory([FULL, '-----', FULL, FULL, 'o----']))).toMatchObject(
      {
        firstDate: '2027-01-07',
        lastDate: '2027-01-08',
      },
    );
  });
});

test('the best streak outlasts a break', () => {
  expect(calculateStreaks(createTestHistory([FULL, FULL, FULL, '-----', FULL])).best).toBe(3);
});

test('complete days are counted across breaks, without paused days', () => {
  const patterns = [...repeatDay(FULL, 20), 'oooom', 'oopoo', 'lllll'];
  expect(countCompleteDays(createTestHistory(patterns))).toBe(21);
});

function calculateReferenceStreaks(patterns) {
  let current = 0;
  let best = 0;
  patterns.forEach((pattern, index) => {
    if (/^[ol]+$/.test(pattern)) {
      current += 1;
    } else if (/[m-]/.test(pattern) && index < patterns.length - 1) {
      current = 0;
    }
    best = Math.max(best, current);
  });
  return {current, best};
}

test('streaks equal a day-by-day reference on random histories', () => {
  const dayPattern = fc.oneof(
    {weight: 12, arbitrary: fc.constantFrom(FULL, FULL, 'olool', 'ppppp', 'ooppp')},
    {weight: 1, arbitrary: fc.stringMatching(/^[olmp-]{5}$/)},
  );
  fc.assert(
    fc.property(
      fc.array(dayPattern, {minLength: 1, maxLength: 120, size: 'max'}),
      fc.constantFrom('2027-01-01', '2027-01-31', '2028-03-15'),
      (patterns, today) => {
        expect(calculateStreaks(createTestHistory(patterns, today))).toMatchObject(
          calculateReferenceStreaks(patterns),
        );
      },
    ),
    {seed: 1448, numRuns: 300},
  );
});
