import {getTimeZone} from 'react-native-localize';
import {createNativeClock} from './clock';

jest.mock('react-native-localize', () => ({getTimeZone: jest.fn()}));

function createInstantWithOffset(utcOffsetMin) {
  return Object.assign(new Date('2027-01-09T12:00:00Z'), {getTimezoneOffset: () => -utcOffsetMin});
}

test('takes the offset from Date, even where the bundled table differs', () => {
  getTimeZone.mockReturnValue('Asia/Jakarta');
  expect(createNativeClock().getUtcOffsetMin(createInstantWithOffset(480))).toBe(480);
});

test("ignores Date's cached offset after the zone changes", () => {
  getTimeZone.mockReturnValue('Asia/Jakarta');
  const clock = createNativeClock();
  getTimeZone.mockReturnValue('Asia/Riyadh');
  clock.getTimeZone();
  expect(clock.getUtcOffsetMin(createInstantWithOffset(420))).toBe(180);
});
