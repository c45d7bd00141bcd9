import {getNextSlot, getPreviousSlot} from './prayerSlot';

describe.each([
  [
    {date: '2027-01-09', prayer: 'fajr'},
    {date: '2027-01-09', prayer: 'dhuhr'},
  ],
  [
    {date: '2026-12-31', prayer: 'isha'},
    {date: '2027-01-01', prayer: 'fajr'},
  ],
])('of %j and %j', (earlierSlot, laterSlot) => {
  test('getNextSlot of the earlier is the later', () => {
    expect(getNextSlot(earlierSlot)).toEqual(laterSlot);
  });

  test('getPreviousSlot of the later is the earlier', () => {
    expect(getPreviousSlot(laterSlot)).toEqual(earlierSlot);
  });
});
