import {addMinutes} from 'date-fns/addMinutes';
import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {DEFAULT_ALERT_SETTINGS} from '../alerts/alertSettings';
import {mapPrayers} from '../prayer';
import {isNearPrayerTime, isStreakPublishDue} from './requestTiming';

const calendar = createTestCalendar();
const {isha, suhoorEnd} = calendar.getTimes('2027-01-09');

function isNearAfterIsha(elapsedMin, jitter, alertOffsetMin = 0) {
  const prayers = mapPrayers(() => ({mode: 'adhan', offsetMin: alertOffsetMin}));
  const alertSettings = {...DEFAULT_ALERT_SETTINGS, prayers};
  return isNearPrayerTime(calendar, addMinutes(isha, elapsedMin), {alertSettings, jitter});
}

test.each([
  [0, -11, false],
  [0, -10, true],
  [0, 9, true],
  [0, 10, false],
  [0.99, -1, false],
  [0.99, 0, true],
  [0.99, 19, true],
  [0.99, 20, false],
])(
  'with jitter %d, being %d minutes after a prayer counts as near: %s',
  (jitter, elapsedMin, expected) => {
    expect(isNearAfterIsha(elapsedMin, jitter)).toBe(expected);
  },
);

test.each([-30, 30])('an alert with an offset of %d minutes counts as near', offsetMin => {
  expect(isNearAfterIsha(offsetMin, 0.5, offsetMin)).toBe(true);
});

test('the Suhoor reminder counts as near', () => {
  const alertSettings = {...DEFAULT_ALERT_SETTINGS, hasSuhoorReminder: true, suhoorLeadMin: 60};
  expect(isNearPrayerTime(calendar, addMinutes(suhoorEnd, -60), {alertSettings, jitter: 0.5})).toBe(
    true,
  );
});

test.each([
  [359, false],
  [360, true],
  [-360, true],
])('%d minutes after an upload, the streak is due: %s', (elapsedMin, expected) => {
  expect(isStreakPublishDue(isha.getTime(), addMinutes(isha, elapsedMin))).toBe(expected);
});
