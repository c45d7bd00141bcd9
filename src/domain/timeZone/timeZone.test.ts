import {findUtcOffsetMin} from '.';

test.each([
  ['Europe/London', '2027-03-28T00:59:59Z', 0],
  ['Europe/London', '2027-03-28T01:00:00Z', 60],
  ['Asia/Kolkata', '2027-01-09T12:00:00Z', 330],
  ['America/St_Johns', '2027-01-09T12:00:00Z', -210],
  ['Pacific/Chatham', '2027-01-09T12:00:00Z', 825],
])('%s at %s is %i minutes from UTC', (timeZone, instant, expectedOffsetMin) => {
  expect(findUtcOffsetMin(timeZone, new Date(instant))).toBe(expectedOffsetMin);
});

test('resolves a legacy zone alias', () => {
  expect(findUtcOffsetMin('Asia/Calcutta', new Date('2027-01-09'))).toBe(330);
});

test('uses the last tabulated offset after 2050', () => {
  expect(findUtcOffsetMin('Europe/Oslo', new Date('2060-01-09'))).toBe(60);
});

test('returns null for an unknown zone', () => {
  expect(findUtcOffsetMin('Mars/Olympus', new Date('2027-01-09'))).toBeNull();
});
