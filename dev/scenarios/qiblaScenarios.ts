import type {SavedLocation} from '../../src/domain/savedLocation';
import type {SensorConditions} from '../fakes/motionSensors';
import {LONDON} from './locations';
import type {Scenario, Scenarios, ScreenDriver} from './scenario';
import {seedNewUser} from './seeds';

const FIRST_READING_DELAY_MS = 700;
const SILENCE_DELAY_MS = 3500;

const CAPE_TOWN: SavedLocation = {
  latitude: -33.9249,
  longitude: 18.4241,
  timeZone: 'Africa/Johannesburg',
  cityLabel: 'Cape Town',
  cityLabelAr: 'كيب تاون',
  countryCode: 'ZA',
  source: 'manual',
};

const RESOLUTE: SavedLocation = {
  latitude: 74.6973,
  longitude: -94.8297,
  timeZone: 'America/Resolute',
  cityLabel: 'Resolute',
  cityLabelAr: 'ريزولوت',
  countryCode: 'CA',
  source: 'manual',
};

const MASJID_AL_HARAM: SavedLocation = {
  latitude: 21.423,
  longitude: 39.8257,
  timeZone: 'Asia/Riyadh',
  cityLabel: 'Makkah',
  cityLabelAr: 'مكة المكرمة',
  countryCode: 'SA',
  source: 'manual',
};

async function navigateToCompass({t, pressControl}: ScreenDriver): Promise<void> {
  await pressControl(t('common.tabs.Tools'));
  await pressControl(t('qibla.card.open'));
}

async function openCompass(driver: ScreenDriver): Promise<void> {
  await navigateToCompass(driver);
  const isSilent = driver.services.motionSensors.getConditions().mode === 'silent';
  await new Promise<void>(resolve =>
    setTimeout(resolve, isSilent ? SILENCE_DELAY_MS : FIRST_READING_DELAY_MS),
  );
}

async function openHelp(driver: ScreenDriver): Promise<void> {
  await openCompass(driver);
  await driver.pressControl(driver.t('qibla.help.open'));
}

function createScenario(conditions: Partial<SensorConditions> = {}, location = LONDON): Scenario {
  return {
    timeZone: location.timeZone,
    configure: fakes => fakes.motionSensors.setConditions(conditions),
    seed: context => seedNewUser(context, location),
    steps: openCompass,
  };
}

export const QIBLA_SCENARIOS: Scenarios = {
  qibla: createScenario(),
  'qibla-card': {
    ...createScenario(),
    steps: ({t, pressControl}) => pressControl(t('common.tabs.Tools')),
  },
  'qibla-aligned': createScenario({headingDeg: 119}),
  'qibla-cape-town': createScenario({headingDeg: 150}, CAPE_TOWN),
  'qibla-starting': {
    ...createScenario({mode: 'silent'}),
    steps: navigateToCompass,
  },
  'qibla-tilted': createScenario({tiltDeg: 75}),
  'qibla-interference': createScenario({disturbanceMicrotesla: 45}),
  'qibla-silent-sensor': createScenario({mode: 'silent'}),
  'qibla-no-sensor': createScenario({mode: 'missing'}),
  'qibla-near-pole': createScenario({}, RESOLUTE),
  'qibla-at-kaaba': createScenario({}, MASJID_AL_HARAM),
  'qibla-stale-location': {...createScenario(), timeZone: 'Asia/Karachi'},
  'qibla-help': {...createScenario(), now: '2027-01-09T10:12:00Z', steps: openHelp},
  'qibla-help-night': {...createScenario(), now: '2027-01-09T20:00:00Z', steps: openHelp},
};
