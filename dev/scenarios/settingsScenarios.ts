import type {ParseKeys} from 'i18next';
import {DEFAULT_CALCULATION_SETTINGS, type CalculationSettings} from '../../src/domain/prayerTimes';
import {POSITIONS} from '../fakes/locationProvider';
import {JAKARTA, LONDON, TROMSO} from './locations';
import type {Scenario, Scenarios, Seed} from './scenario';
import {seedNewUser} from './seeds';

function createCalculationSeed(changes: Partial<CalculationSettings>): Seed {
  return context => {
    seedNewUser(context);
    context.stores.settings.changeSettings({
      calculation: {...DEFAULT_CALCULATION_SETTINGS, ...changes},
    });
  };
}

function createPressSteps(...labelKeys: ParseKeys[]): Scenario['steps'] {
  return async ({t, pressControl}) => {
    for (const labelKey of labelKeys) {
      await pressControl(t(labelKey));
    }
  };
}

export const SETTINGS_SCENARIOS: Scenarios = {
  settings: {seed: seedNewUser, steps: createPressSteps('today.openSettings')},
  'settings-location': {
    seed: seedNewUser,
    steps: createPressSteps('today.openSettings', 'location.chooseCity'),
  },
  'settings-location-failure': {
    configure: fakes => fakes.locationProvider.setOutcome('timeout'),
    seed: createCalculationSeed({method: 'UmmAlQura'}),
    steps: createPressSteps('today.openSettings', 'location.useDevice'),
  },
  'settings-method': {
    seed: seedNewUser,
    steps: createPressSteps('today.openSettings', 'settings.method.title'),
  },
  'settings-method-isha-interval': {
    seed: createCalculationSeed({method: 'UmmAlQura'}),
    steps: createPressSteps('today.openSettings', 'settings.method.title'),
    getAnchorText: t => t('settings.method.names.UmmAlQura'),
  },
  'settings-asr': {
    seed: seedNewUser,
    steps: createPressSteps('today.openSettings', 'settings.asr.title'),
  },
  'settings-asr-hanafi': {
    seed: createCalculationSeed({asrSchool: 'Hanafi'}),
    steps: createPressSteps('today.openSettings', 'settings.asr.title'),
  },
  'settings-high-latitude': {
    seed: seedNewUser,
    steps: createPressSteps('today.openSettings', 'settings.highLatitude.title'),
  },
  'settings-high-latitude-seasonal': {
    seed: createCalculationSeed({method: 'MoonsightingCommittee'}),
    steps: createPressSteps('today.openSettings', 'settings.highLatitude.title'),
  },
  'settings-adjustments': {
    seed: createCalculationSeed({
      adjustmentsMin: {fajr: 12, dhuhr: 0, asr: 0, maghrib: -5, isha: -10},
    }),
    steps: createPressSteps('today.openSettings', 'settings.adjustments.title'),
  },
  'settings-about': {
    seed: seedNewUser,
    steps: createPressSteps('today.openSettings', 'about.title'),
  },
  timetable: {seed: seedNewUser, steps: createPressSteps('today.openTimetable')},
  'timetable-12-hour': {
    configure: fakes => fakes.systemSettings.setPreferences({uses24HourClock: false}),
    seed: seedNewUser,
    steps: createPressSteps('today.openTimetable', 'settings.timetable.nextMonth'),
  },
  'timetable-estimated': {
    now: '2027-05-15T12:00:00Z',
    timeZone: TROMSO.timeZone,
    seed: context => seedNewUser(context, TROMSO),
    steps: createPressSteps('today.openTimetable'),
  },
  'travel-moved': {
    configure: fakes => fakes.locationProvider.setCoordinates(POSITIONS.Birmingham),
    seed: context => seedNewUser(context, {...LONDON, source: 'gps'}),
  },
  'travel-other-clock': {
    seed: context => seedNewUser(context, JAKARTA),
    getAnchorText: t => t('location.otherClock.update'),
  },
};
