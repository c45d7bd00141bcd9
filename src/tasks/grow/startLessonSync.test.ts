import {seedEstablishedUser, seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext, loadContext} from '../../../dev/testing/testContext';
import {buildLessonPath} from '../../domain/grow/lessonPath';
import {PRAYERS} from '../../domain/prayer';
import {logPrayer} from '../tracker/logPrayer';
import {startLessonSync} from './startLessonSync';

const DATE = '2027-01-09';

async function startSyncedContext() {
  const context = await createTestContext({now: `${DATE}T21:00:00Z`, seed: seedNewUser});
  startLessonSync(context);
  return context;
}

function countOpenLessons({stores}) {
  return buildLessonPath(stores.lessonProgress.getData()).steps.filter(
    ({status}) => status === 'open',
  ).length;
}

function logPrayers(context, prayers = PRAYERS) {
  prayers.forEach(prayer => logPrayer(context, {date: DATE, prayer}));
}

function removeLogs({stores}) {
  stores.prayerLogs.updateDay(DATE, () => ({}));
}

function completeChallenge({stores}) {
  stores.challengeCompletions.updateData(() => [{id: DATE, contentId: 5010}]);
}

function addPause({stores}, start = {date: DATE, prayer: 'asr'}, end = null) {
  const pause = {id: 'pause', start, end, mutesAlerts: false};
  stores.tracking.updateData(tracking => ({...tracking, pauses: [pause]}));
}

test('five prayers open a lesson', async () => {
  const context = await startSyncedContext();
  logPrayers(context);
  expect(countOpenLessons(context)).toBe(2);
});

test('four prayers open none', async () => {
  const context = await startSyncedContext();
  logPrayers(context, PRAYERS.slice(1));
  expect(countOpenLessons(context)).toBe(1);
});

test('a lesson stays open after its logs are removed and the app restarts', async () => {
  const context = await startSyncedContext();
  logPrayers(context);
  removeLogs(context);
  await context.stores.persistence.flushWrites();
  expect(countOpenLessons(await loadContext(context.services))).toBe(2);
});

test('logging the same day again opens no further lesson', async () => {
  const context = await startSyncedContext();
  logPrayers(context);
  removeLogs(context);
  logPrayers(context);
  expect(countOpenLessons(context)).toBe(2);
});

test('the challenge opens no lesson on an ordinary day', async () => {
  const context = await startSyncedContext();
  completeChallenge(context);
  expect(countOpenLessons(context)).toBe(1);
});

test('the challenge opens a lesson on a paused day', async () => {
  const context = await startSyncedContext();
  addPause(context);
  completeChallenge(context);
  expect(countOpenLessons(context)).toBe(2);
});

test.each([
  ['fajr', 1],
  ['dhuhr', 2],
])(
  'after a pause that ended at %s, the challenge leaves %d open',
  async (prayer, expectedCount) => {
    const context = await startSyncedContext();
    addPause(context, {date: '2027-01-05', prayer: 'asr'}, {date: DATE, prayer});
    completeChallenge(context);
    expect(countOpenLessons(context)).toBe(expectedCount);
  },
);

test('a day with five prayers, a pause and the challenge counts once', async () => {
  const context = await startSyncedContext();
  logPrayers(context);
  addPause(context);
  completeChallenge(context);
  expect(countOpenLessons(context)).toBe(2);
});

test('earlier days count once the lesson progress has loaded', async () => {
  const context = await createTestContext({
    seed: seedContext => seedEstablishedUser(seedContext, {dayCount: 3}),
  });
  context.stores.lessonProgress.unload();
  startLessonSync(context);
  await context.stores.lessonProgress.load();
  expect(countOpenLessons(context)).toBe(4);
});
