import {TIME_NAMES} from '../prayer';
import {applyMethod} from './applyMethod';
import {DEFAULT_CALCULATION_SETTINGS} from './calculationSettings';

/** Returns, for each time, the whole minutes from the start of its astronomical minute. */
function listShiftsMin(method, minuteFraction) {
  const times = Object.fromEntries(TIME_NAMES.map(name => [name, 600 + minuteFraction]));
  const result = applyMethod(times, '2027-01-09', {...DEFAULT_CALCULATION_SETTINGS, method});
  return TIME_NAMES.map(name => result[name] - 600);
}

test.each([
  ['MWL', [0, 0, 1, 0, 1, 0], [1, 1, 2, 1, 1, 1]],
  ['Egypt', [0, 0, 0, 0, 1, 0], [1, 1, 1, 1, 1, 1]],
  ['UmmAlQura', [1, 0, 1, 1, 1, 91], [1, 0, 1, 1, 1, 91]],
  ['Dubai', [0, -3, 3, 1, 4, 0], [1, -3, 4, 2, 4, 1]],
  ['Singapore', [1, 1, 2, 1, 1, 1], [1, 1, 2, 1, 1, 1]],
  ['Turkey', [0, -7, 5, 4, 8, 0], [1, -6, 6, 5, 8, 1]],
  ['Indonesia', [3, -3, 4, 3, 3, 3], [3, -2, 4, 3, 4, 3]],
  ['Malaysia', [2, 0, 3, 2, 2, 2], [2, 0, 3, 2, 3, 2]],
  ['Qatar', [0, 0, 0, 0, 2, 92], [1, 1, 1, 1, 2, 92]],
  ['MoonsightingCommittee', [0, 0, 5, 0, 3, 0], [1, 1, 6, 1, 4, 1]],
])(
  '%s offsets and rounds times early and late in a minute',
  (method, expectedEarly, expectedLate) => {
    expect(listShiftsMin(method, 0.1)).toEqual(expectedEarly);
    expect(listShiftsMin(method, 0.9)).toEqual(expectedLate);
  },
);

test('a sunset truncated to second 0 gives Maghrib in the next minute', () => {
  expect(listShiftsMin('Kuwait', 0)).toEqual([0, 0, 0, 0, 1, 0]);
});
