import {addSentNudge, findNudgeTime} from './sentNudges';

const SLOT = {date: '2027-01-09', prayer: 'isha'};
const NUDGE = {...SLOT, toId: 'a', sentAt: 1000};

test('finds the time of a nudge', () => {
  expect(findNudgeTime([NUDGE], 'a', SLOT)).toEqual(new Date(1000));
});

test.each([
  ['friend', 'b', SLOT],
  ['prayer', 'a', {...SLOT, prayer: 'asr'}],
  ['date', 'a', {...SLOT, date: '2027-01-10'}],
])('finds no nudge for another %s', (_difference, friendId, slot) => {
  expect(findNudgeTime([NUDGE], friendId, slot)).toBeNull();
});

test("adding a nudge keeps the previous date's", () => {
  expect(addSentNudge([NUDGE], {...NUDGE, date: '2027-01-10'})).toContain(NUDGE);
});

test('adding a nudge drops those two days older', () => {
  expect(addSentNudge([NUDGE], {...NUDGE, date: '2027-01-11'})).not.toContain(NUDGE);
});
