import {createTestHistory, repeatDay} from '../../../dev/testing/testHistory';
import {buildShareCard, CARD_TYPES} from './shareCard';

const FULL = 'ooooo';

function buildCard(type, patterns) {
  return buildShareCard(createTestHistory(patterns), type);
}

test('the streak card has the length and dates of the current streak', () => {
  expect(buildCard('streak', [FULL, FULL, 'o----'])).toMatchObject({
    achievement: {type: 'streak', value: 2},
    details: {firstDate: '2027-01-07', lastDate: '2027-01-08'},
  });
});

test.each([
  ['week', 86, '2027-01-03'],
  ['month', 97, '2026-12-11'],
])('the %s card has the on-time rate of its period', (type, value, firstDate) => {
  expect(buildCard(type, [...repeatDay(FULL, 40), 'lllll'])).toMatchObject({
    achievement: {type: 'onTimeRate', value},
    details: {firstDate, lastDate: '2027-01-09'},
  });
});

describe.each(CARD_TYPES)('the %s card', type => {
  test('is absent without prayers', () => {
    expect(buildCard(type, ['-----'])).toBeNull();
  });

  test('is absent if every prayer is excused', () => {
    expect(buildCard(type, repeatDay('ppppp', 30))).toBeNull();
  });

  test('has no details if its period includes a pause', () => {
    expect(buildCard(type, [FULL, 'oooop', FULL]).details).toBeNull();
  });

  test('has no details during a pause', () => {
    expect(buildCard(type, [FULL, 'ppppp', 'ppppp']).details).toBeNull();
  });

  test('has details if the pause precedes its period', () => {
    expect(buildCard(type, ['ppppp', ...repeatDay(FULL, 30)]).details).not.toBeNull();
  });
});

test('a paused week shows the nearest rate that a full week can have', () => {
  const patterns = [...repeatDay('ppppp', 3), FULL, FULL, FULL, 'ooool'];
  expect(buildCard('week', patterns).achievement).toEqual(
    buildCard('week', [...repeatDay(FULL, 6), 'oooll']).achievement,
  );
});
