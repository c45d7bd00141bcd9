import {seedEstablishedUser, seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext, createTestServices, loadContext} from '../../../dev/testing/testContext';
import {togglePrayer} from './togglePrayer';
import {findLog, writeStatus} from './writeLog';

const FAJR = {date: '2027-01-09', prayer: 'fajr'};
const DHUHR = {...FAJR, prayer: 'dhuhr'};
const ASR = {...FAJR, prayer: 'asr'};
const ISHA = {...FAJR, prayer: 'isha'};

let context;

beforeEach(async () => {
  context = await createTestContext({seed: seedNewUser});
});

function getSnackbar() {
  return context.stores.snackbar.getState().snackbar;
}

test('a tap logs the current prayer on time', () => {
  togglePrayer(context, ASR);
  expect(findLog(context, ASR).status).toBe('onTime');
});

test('a tap that logs a prayer plays the success pulse', () => {
  togglePrayer(context, ASR);
  expect(context.services.haptics.pulses.getState()).toEqual(['success']);
});

test('a second tap removes the log', () => {
  togglePrayer(context, ASR);
  togglePrayer(context, ASR);
  expect(findLog(context, ASR)).toBeUndefined();
});

test('Undo restores the removed log with its grade, after the next prayer has started', () => {
  togglePrayer(context, ASR);
  const log = findLog(context, ASR);
  context.services.clock.setNow('2027-01-09T20:00:00Z');
  togglePrayer(context, ASR);
  getSnackbar().action.onPress();
  expect(findLog(context, ASR)).toEqual(log);
});

test('rapid taps store the last state', async () => {
  for (let tapCount = 0; tapCount < 21; tapCount++) {
    togglePrayer(context, ASR);
  }
  await context.stores.persistence.flushWrites();
  const {stores} = await loadContext(context.services);
  expect(stores.prayerLogs.getState().logsByMonth).toEqual({
    '2027-01': {'2027-01-09': {asr: findLog(context, ASR)}},
  });
});

test('a prayer that has not started is refused with its start time', () => {
  togglePrayer(context, ISHA);
  expect(findLog(context, ISHA)).toBeUndefined();
  expect(getSnackbar().message).toMatch(/^Isha starts at 18:07/);
});

test('a prayer marked missed becomes prayed', () => {
  writeStatus(context, DHUHR, 'missed');
  togglePrayer(context, DHUHR);
  expect(findLog(context, DHUHR).status).toBe('late');
});

test.each([
  ['I prayed after sunrise', '2027-01-09T10:00:00Z', 'late'],
  ['I prayed on time', '2027-01-09T13:00:00Z', 'onTime'],
])('"%s" corrects a Fajr logged at %s', (label, now, expected) => {
  context.services.clock.setNow(now);
  togglePrayer(context, FAJR);
  expect(getSnackbar().action.label).toBe(label);
  getSnackbar().action.onPress();
  expect(findLog(context, FAJR).status).toBe(expected);
});

test("a tap writes only its month's document", async () => {
  context = await createTestContext({seed: seedEstablishedUser});
  const {writtenKeys} = context.services.keyValueStorage;
  writtenKeys.length = 0;
  togglePrayer(context, ASR);
  await context.stores.persistence.flushWrites();
  expect(writtenKeys).toEqual(['prayerLogs/2027-01']);
});

test('a tap after a failed read is refused and leaves the stored history intact', async () => {
  const services = await createTestServices({seed: seedEstablishedUser});
  const {entries, failReads} = services.keyValueStorage;
  const storedMonth = entries.get('prayerLogs/2027-01');
  failReads(key => key.startsWith('prayerLogs/'));
  context = await loadContext(services);
  togglePrayer(context, ASR);
  await context.stores.persistence.flushWrites();
  expect(entries.get('prayerLogs/2027-01')).toBe(storedMonth);
  expect(getSnackbar().message).toMatch(/^Asr wasn’t logged/);
});
