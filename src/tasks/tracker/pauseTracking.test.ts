import {createTestContext} from '../../../dev/testing/testContext';
import {removePause, savePause} from './pauseTracking';

const PAST_PAUSE = {
  id: 'past',
  start: {date: '2026-12-08', prayer: 'asr'},
  end: {date: '2026-12-14', prayer: 'fajr'},
  mutesAlerts: true,
};
const OPEN_PAUSE = {
  ...PAST_PAUSE,
  id: 'open',
  start: {date: '2027-01-08', prayer: 'asr'},
  end: null,
};

let context;

beforeEach(async () => {
  context = await createTestContext();
  savePause(context, PAST_PAUSE);
  savePause(context, OPEN_PAUSE);
});

test('removing a pause keeps the others', () => {
  removePause(context, OPEN_PAUSE);
  expect(context.stores.tracking.getData().pauses).toEqual([PAST_PAUSE]);
});

test('Undo restores a removed pause', () => {
  removePause(context, OPEN_PAUSE);
  context.stores.snackbar.getState().snackbar.action.onPress();
  expect(context.stores.tracking.getData().pauses).toEqual([PAST_PAUSE, OPEN_PAUSE]);
});
