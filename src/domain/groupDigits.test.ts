import {groupDigits} from './groupDigits';

test.each([
  ['999', '.', '999'],
  ['1000', '.', '1,000'],
  ['1234567.8912', '.', '1,234,567.8912'],
  ['1234567.80', ',', '1.234.567,80'],
  ['-100000.00', '.', '-100,000.00'],
  ['1234.50', '٫', '1,234.50'],
])('formats %s under the decimal separator "%s" as %s', (decimal, separator, expected) => {
  expect(groupDigits(decimal, separator)).toBe(expected);
});
