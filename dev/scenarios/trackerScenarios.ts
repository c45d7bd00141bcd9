import type {ParseKeys} from 'i18next';
import type {IsoDate} from '../../src/domain/calendarDate';
import {startPause} from '../../src/tasks/tracker/pauseTracking';
import type {Scenario, ScenarioContext, Scenarios, ScreenDriver} from './scenario';
import {seedEstablishedUser, seedNewUser} from './seeds';

type Step = (driver: ScreenDriver) => Promise<void>;

function pressLabel(key: ParseKeys): Step {
  return ({t, pressControl}) => pressControl(t(key));
}

function pressDay(date: IsoDate): Step {
  return ({t, stores, pressControl}) => {
    const dateText = stores.locale.getState().formatDate(date, 'weekdayDayMonth');
    return pressControl(dateText + t('tracker.listSeparator') + t('common.times.fajr'));
  };
}

function pressBar(date: IsoDate): Step {
  return ({stores, pressControl}) =>
    pressControl(`${stores.locale.getState().formatDate(date, 'weekdayDayMonth')}:`);
}

function pressToggle(prayerKey: ParseKeys): Step {
  return ({t, pressControl}) => pressControl(t('tracker.log.toggle', {prayer: t(prayerKey)}));
}

function buildTrackerScenario(seed: Scenario['seed'], ...steps: Step[]): Scenario {
  return {
    seed,
    steps: async driver => {
      for (const runStep of [pressLabel('common.tabs.Tracker'), ...steps]) {
        await runStep(driver);
      }
    },
  };
}

function buildShareScenario(seed: Scenario['seed'], ...keys: ParseKeys[]): Scenario {
  return buildTrackerScenario(seed, pressLabel('common.share'), ...keys.map(pressLabel));
}

/** Twelve complete days, then a pause that has been open since Asr on 6 January. */
function seedPausedUser(context: ScenarioContext): void {
  const {updateDay} = context.stores.prayerLogs;
  seedEstablishedUser(context, {streakLength: 15});
  updateDay('2027-01-06', ({fajr, dhuhr}) => ({fajr, dhuhr}));
  ['2027-01-07', '2027-01-08', '2027-01-09'].forEach(date => updateDay(date, () => ({})));
  startPause(context, {date: '2027-01-06', prayer: 'asr'}, true);
}

/** Yesterday's Fajr is unlogged. */
function seedBrokenStreak(context: ScenarioContext): void {
  seedEstablishedUser(context, {streakLength: 0});
}

export const TRACKER_SCENARIOS: Scenarios = {
  tracker: buildTrackerScenario(seedEstablishedUser),
  'tracker-first-day': buildTrackerScenario(seedNewUser),
  'tracker-broken-streak': buildTrackerScenario(seedBrokenStreak),
  'tracker-paused': buildTrackerScenario(seedPausedUser),
  'tracker-ten-years': buildTrackerScenario(context =>
    seedEstablishedUser(context, {dayCount: 3650, streakLength: 412}),
  ),
  'tracker-after-midnight': {
    ...buildTrackerScenario(seedEstablishedUser),
    now: '2027-01-10T00:30:00Z',
  },
  'tracker-unreadable': {
    ...buildTrackerScenario(seedEstablishedUser),
    configure: fakes => fakes.keyValueStorage.failReads(key => key.endsWith('2026-09')),
  },
  'tracker-chart-day': {
    ...buildTrackerScenario(seedEstablishedUser, pressBar('2026-12-27')),
    getAnchorText: t => t('tracker.chart.openDay'),
  },
  'tracker-day': buildTrackerScenario(seedBrokenStreak, pressDay('2027-01-08')),
  'tracker-day-today': buildTrackerScenario(seedEstablishedUser, pressDay('2027-01-09')),
  'tracker-day-paused': buildTrackerScenario(seedPausedUser, pressDay('2027-01-06')),
  'tracker-day-read-only': buildTrackerScenario(
    seedEstablishedUser,
    pressLabel('tracker.week.previous'),
    pressDay('2026-12-27'),
  ),
  'tracker-pause-start': buildTrackerScenario(
    seedEstablishedUser,
    pressLabel('tracker.pause.start'),
  ),
  'tracker-pause-end': {seed: seedPausedUser, steps: pressLabel('tracker.pause.resume')},
  'tracker-log-late': {seed: seedNewUser, steps: pressToggle('common.times.dhuhr')},
  'tracker-log-refused': {seed: seedNewUser, steps: pressToggle('common.times.isha')},
  'tracker-milestone': {
    now: '2027-01-09T19:00:00Z',
    seed: context => seedEstablishedUser(context, {streakLength: 6}),
    steps: pressToggle('common.times.isha'),
    getAnchorText: t => t('common.share'),
  },
  'tracker-share': buildShareScenario(seedEstablishedUser),
  'tracker-share-week': buildShareScenario(
    seedEstablishedUser,
    'tracker.share.types.week',
    'tracker.share.showDetails',
  ),
  'tracker-share-month': buildShareScenario(
    seedEstablishedUser,
    'tracker.share.types.month',
    'tracker.share.showDetails',
  ),
  'tracker-share-paused': buildShareScenario(seedPausedUser, 'tracker.share.types.week'),
  'tracker-share-empty': buildShareScenario(seedNewUser),
};
