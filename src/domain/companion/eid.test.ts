import {addMinutes} from 'date-fns/addMinutes';
import {LONDON} from '../../../dev/scenarios/locations';
import {createTestCalendar} from '../../../dev/testing/testCalendar';
import {findEid} from './eid';

const calendar = createTestCalendar();

function findEidAround(instant) {
  return [findEid(calendar, addMinutes(instant, -1)), findEid(calendar, instant)];
}

describe.each([
  ['eidAlFitr', '2027-03-08', '2027-03-10'],
  ['eidAlAdha', '2027-05-15', '2027-05-17'],
])('%s', (eid, eveDate, followingDate) => {
  test('begins at the Maghrib of its eve', () => {
    expect(findEidAround(calendar.getTimes(eveDate).maghrib)).toEqual([undefined, eid]);
  });

  test('ends at the Fajr after its day', () => {
    expect(findEidAround(calendar.getTimes(followingDate).fajr)).toEqual([eid, undefined]);
  });
});

test('a negative Hijri offset delays Eid', () => {
  expect(
    findEid(createTestCalendar(LONDON, {hijriOffset: -1}), new Date('2027-03-10T12:00:00Z')),
  ).toBe('eidAlFitr');
});
