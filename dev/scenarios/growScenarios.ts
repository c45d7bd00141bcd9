import {LESSON_IDS} from '../../src/content/lookup';
import type {AdhkarSetName} from '../../src/content/types';
import {listDates} from '../../src/domain/calendarDate';
import type {AdhkarPosition} from '../../src/domain/grow/adhkar';
import {saveAdhkarSession} from '../../src/tasks/grow/saveAdhkarSession';
import type {Scenario, ScenarioContext, Scenarios, ScreenDriver} from './scenario';
import {seedEstablishedUser, seedNewUser} from './seeds';

const SAVED_CONTENT_IDS = [1114, 5002, 4002, 7002, 3021, 2002];

function seedFinishedLessons({stores}: ScenarioContext, lessonCount: number): void {
  const finished = LESSON_IDS.slice(0, lessonCount).map(id => ({id}));
  stores.lessonProgress.updateData(progress => ({...progress, finished}));
}

/** Three complete days and three finished lessons, so the fourth lesson is open. */
function seedLearner(context: ScenarioContext): void {
  seedEstablishedUser(context, {dayCount: 3});
  seedFinishedLessons(context, 3);
  context.stores.savedItems.updateData(() =>
    SAVED_CONTENT_IDS.map((id, savedAt) => ({id, savedAt})),
  );
}

function seedRamadanChallenges(context: ScenarioContext): void {
  seedLearner(context);
  context.stores.challengeCompletions.updateData(() =>
    listDates('2027-02-08', 12)
      .map((id, index) => ({id, contentId: 6001 + index}))
      .filter((_, index) => index % 5 !== 3),
  );
}

function seedPause(context: ScenarioContext): void {
  seedNewUser(context);
  context.stores.tracking.updateData(tracking => ({
    ...tracking,
    pauses: [
      {id: 'pause', start: {date: '2027-01-08', prayer: 'fajr'}, end: null, mutesAlerts: false},
    ],
  }));
}

function seedUnloggedSince(context: ScenarioContext, date: string): void {
  seedNewUser(context);
  context.stores.tracking.updateData(tracking => ({
    ...tracking,
    trackingStart: {date, prayer: 'fajr'},
  }));
}

async function openGrow({t, pressControl}: ScreenDriver, ...labels: string[]): Promise<void> {
  for (const label of [t('common.tabs.Grow'), ...labels]) {
    await pressControl(label);
  }
}

function createAdhkarScenario(setName: AdhkarSetName, position: AdhkarPosition): Scenario {
  return {
    seed: context => {
      seedNewUser(context);
      saveAdhkarSession(context, {
        id: setName,
        position,
        slot: {date: '2027-01-09', prayer: 'asr'},
      });
    },
    steps: driver => openGrow(driver, driver.t(`grow.adhkar.titles.${setName}`)),
  };
}

function createCompanionScenario(seed: Scenario['seed']): Scenario {
  return {seed, getAnchorText: t => t('common.done')};
}

export const GROW_SCENARIOS: Scenarios = {
  grow: {seed: seedLearner, steps: openGrow},
  'grow-ramadan': {
    now: '2027-02-20T13:30:00Z',
    seed: seedRamadanChallenges,
    steps: openGrow,
    getAnchorText: t => t('grow.ramadan.progress', {value: 10, total: 29}),
  },
  'grow-saved': {
    seed: seedLearner,
    steps: driver => openGrow(driver, driver.t('grow.saved.title')),
  },
  'grow-saved-empty': {
    seed: seedNewUser,
    steps: driver => openGrow(driver, driver.t('grow.saved.title')),
  },
  'grow-adhkar': createAdhkarScenario('afterPrayer', {duaIndex: 4, recitationCount: 21}),
  'grow-adhkar-long': createAdhkarScenario('morning', {duaIndex: 0, recitationCount: 0}),
  'grow-adhkar-finished': createAdhkarScenario('evening', {duaIndex: 15, recitationCount: 0}),
  'grow-learn': {
    seed: seedLearner,
    steps: driver => openGrow(driver, driver.t('grow.learn.openPath')),
  },
  'grow-learn-complete': {
    seed: context => {
      seedEstablishedUser(context);
      seedFinishedLessons(context, LESSON_IDS.length);
    },
    steps: driver => openGrow(driver, driver.t('grow.learn.openPath')),
  },
  'grow-lesson': {
    seed: seedLearner,
    steps: driver => openGrow(driver, driver.t('grow.learn.readLabel', {title: ''})),
  },
  'grow-lesson-finished': {
    seed: seedLearner,
    steps: driver =>
      openGrow(
        driver,
        driver.t('grow.learn.readLabel', {title: ''}),
        driver.t('grow.learn.finish'),
      ),
    getAnchorText: t => t('grow.learn.finishedTitle'),
  },
  companion: createCompanionScenario(seedEstablishedUser),
  'companion-first-day': createCompanionScenario(seedNewUser),
  'companion-after-miss': createCompanionScenario(context =>
    seedUnloggedSince(context, '2027-01-08'),
  ),
  'companion-after-absence': createCompanionScenario(context =>
    seedUnloggedSince(context, '2026-12-26'),
  ),
  'companion-pause': createCompanionScenario(seedPause),
  'companion-eid': {...createCompanionScenario(seedEstablishedUser), now: '2027-03-08T19:00:00Z'},
  'companion-check-in': {
    seed: seedEstablishedUser,
    steps: ({t, pressControl}) => pressControl(t('companion.checkIn.open')),
  },
  'companion-check-in-response': {
    seed: seedEstablishedUser,
    steps: async ({t, pressControl}) => {
      await pressControl(t('companion.checkIn.open'));
      await pressControl(t('companion.checkIn.feelings.anxious'));
    },
  },
};
