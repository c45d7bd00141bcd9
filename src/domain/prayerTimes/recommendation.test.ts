import {recommendCalculation} from './recommendation';

test.each([
  ['AE', 'Dubai'],
  ['EG', 'Egypt'],
  ['GB', 'MoonsightingCommittee'],
  ['ID', 'Indonesia'],
  ['IR', 'Tehran'],
  ['KW', 'Kuwait'],
  ['MY', 'Malaysia'],
  ['PK', 'Karachi'],
  ['QA', 'Qatar'],
  ['SA', 'UmmAlQura'],
  ['SG', 'Singapore'],
  ['TR', 'Turkey'],
  ['US', 'ISNA'],
])('%s gets the %s method', (countryCode, expected) => {
  expect(recommendCalculation(countryCode).method).toBe(expected);
});

test.each(['AF', 'BD', 'IN', 'PK'])('%s gets the Hanafi Asr', countryCode => {
  expect(recommendCalculation(countryCode).asrSchool).toBe('Hanafi');
});

test('Turkey gets the Shafi Asr of its official timetable', () => {
  expect(recommendCalculation('TR').asrSchool).toBe('Shafi');
});

test.each(['BR', null])('%s gets the defaults', countryCode => {
  expect(recommendCalculation(countryCode)).toEqual({method: 'MWL', asrSchool: 'Shafi'});
});
