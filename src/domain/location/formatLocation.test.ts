import {formatUtcOffset} from '.';

test.each([
  [0, 'UTC+0'],
  [345, 'UTC+5:45'],
  [-210, 'UTC-3:30'],
])('formats an offset of %d minutes as %s', (offsetMin, expectedText) => {
  expect(formatUtcOffset(offsetMin)).toBe(expectedText);
});
