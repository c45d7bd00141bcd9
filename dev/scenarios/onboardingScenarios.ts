import type {LocationFailure} from '../../src/services/locationProvider';
import {POSITIONS} from '../fakes/locationProvider';
import type {Scenario, Scenarios, ScreenDriver} from './scenario';

async function openLocationStep({t, pressControl}: ScreenDriver): Promise<void> {
  await pressControl(t('onboarding.welcome.begin'));
}

async function requestLocation(driver: ScreenDriver): Promise<void> {
  await openLocationStep(driver);
  await driver.pressControl(driver.t('location.useDevice'));
}

async function openSoundStep(driver: ScreenDriver): Promise<void> {
  await requestLocation(driver);
  await driver.pressControl(driver.t('common.continue'));
}

async function searchCity(driver: ScreenDriver, query: string): Promise<void> {
  await openLocationStep(driver);
  await driver.pressControl(driver.t('location.chooseCity'));
  await driver.enterText(driver.t('location.search.label'), query);
}

async function enterCoordinates(
  driver: ScreenDriver,
  latitude: string,
  longitude: string,
): Promise<void> {
  const {t, pressControl, enterText} = driver;
  await searchCity(driver, '');
  await pressControl(t('location.entryModes.coordinates'));
  await enterText(t('location.latitude.label'), latitude);
  await enterText(t('location.longitude.label'), longitude);
}

function createFailureScenario(failure: LocationFailure): Scenario {
  return {configure: fakes => fakes.locationProvider.setOutcome(failure), steps: requestLocation};
}

export const ONBOARDING_SCENARIOS: Scenarios = {
  'onboarding-welcome': {},
  'onboarding-location': {steps: openLocationStep},
  'onboarding-locating': {
    configure: fakes => {
      fakes.locationProvider.readPosition = () => new Promise(() => undefined);
    },
    steps: requestLocation,
  },
  'onboarding-location-denied': createFailureScenario('denied'),
  'onboarding-location-blocked': createFailureScenario('blocked'),
  'onboarding-location-unavailable': createFailureScenario('unavailable'),
  'onboarding-location-timeout': createFailureScenario('timeout'),
  'onboarding-city-results': {
    steps: driver => searchCity(driver, 'mak'),
    getAnchorText: t => t('alerts.sounds.makkah.name'),
  },
  'onboarding-city-no-match': {steps: driver => searchCity(driver, 'zzzz')},
  'onboarding-coordinates': {steps: driver => enterCoordinates(driver, '21,42', '٣٩٫٨٣')},
  'onboarding-coordinates-errors': {
    steps: async driver => {
      await enterCoordinates(driver, '95', '');
      await driver.pressControl(driver.t('location.save'));
    },
  },
  'onboarding-coordinates-discard': {
    steps: async driver => {
      await enterCoordinates(driver, '21.42', '');
      await driver.pressControl(driver.t('common.back'));
    },
  },
  'onboarding-time-zone': {
    steps: async driver => {
      await enterCoordinates(driver, '21.42', '39.83');
      await driver.pressControl(driver.t('location.timeZone.label'));
    },
  },
  'onboarding-calculation': {steps: requestLocation},
  'onboarding-calculation-karachi': {
    timeZone: 'Asia/Karachi',
    configure: fakes => {
      fakes.locationProvider.setCoordinates(POSITIONS.Karachi);
      fakes.systemSettings.setPreferences({uses24HourClock: false});
    },
    steps: requestLocation,
  },
  'onboarding-sound': {steps: openSoundStep},
  'onboarding-notifications': {
    steps: async driver => {
      await openSoundStep(driver);
      await driver.pressControl(driver.t('common.continue'));
    },
  },
};
