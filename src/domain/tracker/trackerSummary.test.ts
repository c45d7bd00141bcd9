import {createTestHistory, repeatDay} from '../../../dev/testing/testHistory';
import {summarizeHistory} from './trackerSummary';

function summarizePatterns(patterns) {
  return summarizeHistory(createTestHistory(patterns));
}

test.each([
  ['is null without prayers', ['-----'], null],
  ['counts late and missed prayers', ['oolm-', '-----'], 40],
  ["leaves out today's unlogged prayers", ['ol---'], 50],
  ['leaves out excused prayers', ['ppppp', 'poool'], 75],
  ['includes the 30th day', ['lllll', ...repeatDay('ooooo', 29)], 97],
  ['excludes the 31st day', ['lllll', ...repeatDay('ooooo', 30)], 100],
])('the on-time rate %s', (_, patterns, expected) => {
  expect(summarizePatterns(patterns).onTimePercent).toBe(expected);
});

test('each prayer has its own rate', () => {
  expect(summarizePatterns(['ool-p', 'ollop']).onTimePercentByPrayer).toEqual({
    fajr: 100,
    dhuhr: 50,
    asr: 0,
    maghrib: 50,
    isha: null,
  });
});

test.each([
  ['notStarted', ['oooo-']],
  ['active', ['ooooo', '-----']],
  ['broken', ['ooooo', 'oooo-', '-----']],
])('the streak is %s after %j', (expected, patterns) => {
  expect(summarizePatterns(patterns).streakState).toBe(expected);
});

describe('the insight', () => {
  test('names the prayer that improved most', () => {
    const patterns = [...repeatDay('loool', 6), ...repeatDay('ooool', 54)];
    expect(summarizePatterns(patterns).insight).toEqual({
      type: 'improvement',
      prayer: 'fajr',
      value: 6,
    });
  });

  test('claims no improvement over a period that was partly paused', () => {
    const patterns = [...repeatDay('ppppp', 6), ...repeatDay('ooool', 54)];
    expect(summarizePatterns(patterns).insight.type).toBe('strength');
  });

  test('claims no improvement over a period that was partly untracked', () => {
    expect(summarizePatterns(['lllll', ...repeatDay('ooool', 35)]).insight.type).toBe('strength');
  });

  test('names the steadiest prayer', () => {
    expect(summarizePatterns(['lllll', ...repeatDay('lloll', 3)]).insight).toEqual({
      type: 'strength',
      prayer: 'asr',
      value: 75,
    });
  });

  test('notes that every prayer was on time', () => {
    expect(summarizePatterns(['ooooo', 'o----']).insight).toEqual({type: 'allOnTime', value: 6});
  });

  test('counts the prayers when none stands out', () => {
    expect(summarizePatterns(['l-l--', 'o----']).insight).toEqual({type: 'prayedCount', value: 3});
  });

  test('claims nothing without prayers', () => {
    expect(summarizePatterns(['mmmmm', '-----']).insight.type).toBe('noPrayers');
  });
});
