import {CalculationMethod} from 'adhan';
import {getMethodParameters} from './methods';

test.each([
  ['MWL', 'MuslimWorldLeague'],
  ['ISNA', 'NorthAmerica'],
  ['Egypt', 'Egyptian'],
  ['UmmAlQura', 'UmmAlQura'],
  ['Karachi', 'Karachi'],
  ['Dubai', 'Dubai'],
  ['Singapore', 'Singapore'],
  ['Tehran', 'Tehran'],
  ['Turkey', 'Turkey'],
  ['Indonesia', 'Singapore'],
  ['Qatar', 'Qatar'],
  ['Kuwait', 'Kuwait'],
  ['MoonsightingCommittee', 'MoonsightingCommittee'],
])('%s defines Fajr and Isha like the adhan preset %s', (method, presetName) => {
  const {fajrAngleDeg, isha} = getMethodParameters(method);
  expect(CalculationMethod[presetName]()).toMatchObject({
    fajrAngle: fajrAngleDeg,
    ishaAngle: isha.angleDeg ?? 0,
    ishaInterval: isha.intervalMin ?? 0,
  });
});

test('Malaysia has Fajr at 18°, unlike its neighbours', () => {
  expect(getMethodParameters('Malaysia').fajrAngleDeg).toBe(18);
});
