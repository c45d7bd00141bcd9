import {LESSON_IDS} from '../../src/content/lookup';
import {listDates, shiftDate, type IsoDate} from '../../src/domain/calendarDate';
import type {TrackingPause} from '../../src/domain/tracker/trackingPause';
import {buildBackup} from '../../src/tasks/userData/exportBackup';
import type {Backup} from '../../src/tasks/userData/backupFile';
import {DEFAULT_NOW} from '../fakes/clock';
import {createTestContext} from '../testing/testContext';
import type {ScenarioContext} from './scenario';
import {seedEstablishedUser} from './seeds';
import {buildTasbihHistory, buildZakatHistory} from './toolSeeds';

const TODAY = DEFAULT_NOW.slice(0, 10);
const SESSIONS_PER_DAY = 3;
const PAUSE_INTERVAL_DAYS = 28;
const PAUSE_LENGTH_DAYS = 6;
const CHALLENGE_ID = 5001;
const SAVED_CONTENT_IDS = [1001, 1002, 1003, 3001];

export const TEN_YEARS_DAYS = 3653;

function buildPause(endDate: IsoDate): TrackingPause {
  return {
    id: endDate.padEnd(36, '0'),
    start: {date: shiftDate(endDate, -PAUSE_LENGTH_DAYS), prayer: 'asr'},
    end: {date: endDate, prayer: 'dhuhr'},
    mutesAlerts: true,
  };
}

/** A user of every feature: each day has logs, a challenge and three tasbih sessions. */
export function seedDailyUser(context: ScenarioContext, dayCount = 150): void {
  const {stores} = context;
  const dates = listDates(shiftDate(TODAY, -dayCount), dayCount);
  const pauseEndDates = dates.filter((_, index) => (index + 1) % PAUSE_INTERVAL_DAYS === 0);
  const lessons = LESSON_IDS.map(id => ({id}));
  seedEstablishedUser(context, {dayCount});
  stores.tracking.updateData(tracking => ({...tracking, pauses: pauseEndDates.map(buildPause)}));
  stores.savedItems.updateData(() =>
    SAVED_CONTENT_IDS.map(id => ({id, savedAt: Date.parse(TODAY)})),
  );
  stores.challengeCompletions.updateData(() => dates.map(id => ({id, contentId: CHALLENGE_ID})));
  stores.lessonProgress.updateData(() => ({unlocked: lessons.slice(1), finished: lessons}));
  stores.tasbihHistory.updateData(() => buildTasbihHistory(dayCount * SESSIONS_PER_DAY));
  stores.zakatHistory.updateData(buildZakatHistory);
}

/** Returns the backup that `seedDailyUser` exports from another phone at the default time. */
export async function createDailyUserBackup(dayCount?: number): Promise<Backup> {
  return buildBackup(await createTestContext({seed: context => seedDailyUser(context, dayCount)}));
}
