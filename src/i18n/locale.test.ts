import {createLocale} from './locale';

const UTC = {getUtcOffsetMin: () => 0};

test.each([
  ['en', true, '00:05', '00:05'],
  ['en', false, '00:05', '12:05\u00A0AM'],
  ['en', false, '12:00', '12:00\u00A0PM'],
  ['ar', false, '16:12', '4:12\u00A0م'],
])('%s with uses24HourClock %s formats %s as %s', (language, uses24HourClock, time, expected) => {
  const {formatTime} = createLocale({language, uses24HourClock});
  expect(formatTime(new Date(`2027-01-09T${time}:00Z`), UTC)).toBe(expected);
});

test("formats a time with the zone's offset", () => {
  const {formatTime} = createLocale({language: 'en', uses24HourClock: true});
  expect(formatTime(new Date('2027-01-09T23:00:00Z'), {getUtcOffsetMin: () => 330})).toBe('04:30');
});

describe('Arabic', () => {
  const {t, formatDate} = createLocale({language: 'ar', uses24HourClock: true});

  test('formats dates with the digits 0–9', () => {
    expect(formatDate('2027-01-09', 'weekdayDayMonth')).toBe('السبت 9 يناير');
  });

  test('selects the dual form', () => {
    expect(t('today.hours', {count: 2})).toBe('ساعتين');
  });
});
