import {listBeads} from './beads';

const ALL_TARGETS = Array.from({length: 9999}, (_, index) => index + 1);

function listStatuses(count, target) {
  return listBeads({count, target})
    .filter(bead => !bead.isSpacer)
    .map(bead => bead.status);
}

test('every target fills the ring with 21 to 40 beads', () => {
  const beadCounts = ALL_TARGETS.map(target => listBeads({count: 0, target}).length);
  expect([Math.min(...beadCounts), Math.max(...beadCounts)]).toEqual([21, 40]);
});

test.each([
  [1, 1],
  [40, 40],
  [41, 33],
  [9999, 33],
])('a target of %i has %i counting beads', (target, expected) => {
  expect(listStatuses(0, target)).toHaveLength(expected);
});

test.each([
  [0, ['pending', 'pending', 'pending']],
  [2, ['counted', 'current', 'pending']],
  [3, ['complete', 'complete', 'complete']],
  [4, ['current', 'pending', 'pending']],
])('a count of %i on a target of 3 shows %j', (count, expected) => {
  expect(listStatuses(count, 3)).toEqual(expected);
});

test('a target of 99 advances one bead every three taps', () => {
  const currentIndexes = [1, 3, 4].map(count => listStatuses(count, 99).indexOf('current'));
  expect(currentIndexes).toEqual([0, 0, 1]);
});

test('the largest target is incomplete one tap before its end', () => {
  expect(listStatuses(9998, 9999).at(-1)).toBe('current');
});
