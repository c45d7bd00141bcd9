import {FEELINGS} from '../../content/types';
import {listDates} from '../calendarDate';
import {selectCheckInResponse} from './checkIn';

test.each(FEELINGS)('%s gets a different passage on each day of a week', feeling => {
  const passageIds = listDates('2027-01-09', 7).map(
    date => selectCheckInResponse(feeling, date, 0).passage.id,
  );
  expect(new Set(passageIds).size).toBe(7);
});

test('an offset selects another response on the same date', () => {
  expect(selectCheckInResponse('tired', '2027-01-09', 1)).not.toEqual(
    selectCheckInResponse('tired', '2027-01-09', 0),
  );
});
