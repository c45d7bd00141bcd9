import {listDates} from '../calendarDate';
import {selectDailyChallenge} from './challenges';

const PRAYER_CHALLENGE_DATE = '2027-01-10';

function selectChallenge(date, overrides = {}) {
  return selectDailyChallenge({
    date,
    hijriOffset: 0,
    isPaused: false,
    completions: [],
    ...overrides,
  });
}

test.each([
  ['the day before Ramadan', '2027-02-07', 5039],
  ['1 Ramadan', '2027-02-08', 6001],
  ['29 Ramadan', '2027-03-08', 6029],
  ['Eid al-Fitr', '2027-03-09', 5009],
])('%s (%s) has challenge %d', (_, date, expectedId) => {
  expect(selectChallenge(date).challenge.id).toBe(expectedId);
});

test('the Hijri offset moves the first Ramadan challenge', () => {
  expect(selectChallenge('2027-02-09', {hijriOffset: -1}).challenge.id).toBe(6001);
});

test("another date's completion leaves the challenge open", () => {
  const completions = [{id: '2027-01-09', contentId: 5010}];
  expect(selectChallenge('2027-01-10', {completions}).isDone).toBe(false);
});

describe('during a pause', () => {
  test('every challenge of a year suits it, Ramadan included', () => {
    const unsuitableDates = listDates('2027-01-01', 365).filter(
      date => !selectChallenge(date, {isPaused: true}).challenge.suitsPause,
    );
    expect(unsuitableDates).toEqual([]);
  });

  test('a suitable Ramadan challenge is kept', () => {
    expect(selectChallenge('2027-02-08', {isPaused: true}).challenge.id).toBe(6001);
  });

  test('no challenge repeats within 15 days', () => {
    const challengeIds = listDates('2027-04-20', 15).map(
      date => selectChallenge(date, {isPaused: true}).challenge.id,
    );
    expect(new Set(challengeIds).size).toBe(15);
  });
});

test.each([
  ['starts', false],
  ['ends', true],
])('a completed challenge stays done when a pause %s', (_, wasPaused) => {
  const {challenge} = selectChallenge(PRAYER_CHALLENGE_DATE, {isPaused: wasPaused});
  const completions = [{id: PRAYER_CHALLENGE_DATE, contentId: challenge.id}];
  expect(selectChallenge(PRAYER_CHALLENGE_DATE, {isPaused: !wasPaused, completions})).toMatchObject(
    {challenge, isDone: true},
  );
});
