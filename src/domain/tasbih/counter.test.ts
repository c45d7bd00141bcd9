import {getRoundProgress} from './counter';

test.each([
  {count: 0, roundNumber: 1, countInRound: 0, isRoundComplete: false},
  {count: 32, roundNumber: 1, countInRound: 32, isRoundComplete: false},
  {count: 33, roundNumber: 1, countInRound: 33, isRoundComplete: true},
  {count: 34, roundNumber: 2, countInRound: 1, isRoundComplete: false},
  {count: 66, roundNumber: 2, countInRound: 33, isRoundComplete: true},
])('$count of 33 is count $countInRound of round $roundNumber', ({count, ...expected}) => {
  expect(getRoundProgress({count, target: 33})).toEqual(expected);
});
