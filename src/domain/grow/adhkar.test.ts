import {addMinutes} from 'date-fns/addMinutes';
import {advancePosition, getResumePosition} from './adhkar';

const START_POSITION = {duaIndex: 0, recitationCount: 0};
const STORED_POSITION = {duaIndex: 4, recitationCount: 2};
const UPDATED_AT = Date.parse('2027-01-09T16:10:00Z');
const ASR = {date: '2027-01-09', prayer: 'asr'};
const MAGHRIB = {date: '2027-01-09', prayer: 'maghrib'};
const NEXT_FAJR = {date: '2027-01-10', prayer: 'fajr'};

function resumeSession(setName, currentSlot, idleMinutes) {
  const session = {id: setName, slot: ASR, position: STORED_POSITION, updatedAt: UPDATED_AT};
  return getResumePosition(session, currentSlot, addMinutes(UPDATED_AT, idleMinutes));
}

test('a recitation below the repeat count stays on the dua', () => {
  expect(advancePosition(STORED_POSITION, {repeatCount: 4})).toEqual({
    duaIndex: 4,
    recitationCount: 3,
  });
});

test('the last recitation moves to the next dua', () => {
  expect(advancePosition(STORED_POSITION, {repeatCount: 3})).toEqual({
    duaIndex: 5,
    recitationCount: 0,
  });
});

test('the evening set resumes later in the same day', () => {
  expect(resumeSession('evening', MAGHRIB, 90)).toEqual(STORED_POSITION);
});

test('the evening set restarts on the next day', () => {
  expect(resumeSession('evening', NEXT_FAJR, 900)).toEqual(START_POSITION);
});

test('the after-prayer set restarts with the next prayer once idle for 5 minutes', () => {
  expect(resumeSession('afterPrayer', MAGHRIB, 5)).toEqual(START_POSITION);
});

test('a reading in progress survives the start of the next prayer', () => {
  expect(resumeSession('afterPrayer', MAGHRIB, 4)).toEqual(STORED_POSITION);
});
