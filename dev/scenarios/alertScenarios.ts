import type {PrayerAlertSetting} from '../../src/domain/alerts/alertSettings';
import {SOUND_NAMES} from '../../src/domain/alerts/sounds';
import {PRAYERS, type Prayer} from '../../src/domain/prayer';
import type {AlertPermissions} from '../../src/services/notificationScheduler';
import {createFakeSoundPlayer} from '../fakes/soundPlayer';
import type {Scenario, ScenarioContext, Scenarios, ScreenDriver} from './scenario';
import {seedNewUser} from './seeds';

export function setPrayerAlert(
  {stores}: ScenarioContext,
  prayer: Prayer,
  changes: Partial<PrayerAlertSetting>,
): void {
  stores.alertSettings.updateData(settings => ({
    ...settings,
    prayers: {...settings.prayers, [prayer]: {...settings.prayers[prayer], ...changes}},
  }));
}

/** Opens a pause from the first prayer of 9 January 2027. */
export function startMutedPause({stores}: ScenarioContext): void {
  const start = {date: '2027-01-09', prayer: 'fajr'} as const;
  stores.tracking.updateData(tracking => ({
    ...tracking,
    pauses: [{id: 'pause', start, end: null, mutesAlerts: true}],
  }));
}

function seedMixedModes(context: ScenarioContext): void {
  seedNewUser(context);
  setPrayerAlert(context, 'dhuhr', {mode: 'silent'});
  setPrayerAlert(context, 'asr', {mode: 'beep', offsetMin: 5});
  setPrayerAlert(context, 'maghrib', {offsetMin: -10});
  setPrayerAlert(context, 'isha', {mode: 'off'});
}

function openSheet(prayer: Prayer): Scenario['steps'] {
  return ({t, pressControl}) => pressControl(`${t(`common.times.${prayer}`)}, `);
}

async function openSounds({t, pressControl}: ScreenDriver): Promise<void> {
  await pressControl(t('today.openSettings'));
  await pressControl(t('alerts.sound.title'));
}

async function openCheck({t, pressControl}: ScreenDriver): Promise<void> {
  await pressControl(t('today.openSettings'));
  await pressControl(t('alerts.check.title'));
}

function createPermissionScenario(permissions: Partial<AlertPermissions>): Scenario {
  return {
    configure: fakes => fakes.notificationScheduler.setPermissions(permissions),
    seed: seedNewUser,
  };
}

const SYNC_FAILURE: Scenario = {
  configure: fakes => fakes.notificationScheduler.setBehavior({isSchedulingFailing: true}),
  seed: seedNewUser,
};

export const ALERT_SCENARIOS: Scenarios = {
  'alerts-modes': {seed: seedMixedModes},
  'alerts-sheet': {seed: seedNewUser, steps: openSheet('fajr')},
  'alerts-sheet-beep-12-hour': {
    configure: fakes => fakes.systemSettings.setPreferences({uses24HourClock: false}),
    seed: seedMixedModes,
    steps: openSheet('asr'),
  },
  'alerts-sheet-early-maghrib': {seed: seedMixedModes, steps: openSheet('maghrib')},
  'alerts-sheet-off': {seed: seedMixedModes, steps: openSheet('isha')},
  'alerts-sheet-muted': {
    seed: context => {
      seedNewUser(context);
      startMutedPause(context);
    },
    steps: openSheet('isha'),
  },
  'alerts-banner-denied': {
    ...createPermissionScenario({notifications: 'denied'}),
    getAnchorText: t => t('alerts.banner.notifications.message'),
  },
  'alerts-banner-inexact': {
    ...createPermissionScenario({exactAlarms: 'denied'}),
    getAnchorText: t => t('alerts.banner.exactAlarms.message'),
  },
  'alerts-banner-failure': {...SYNC_FAILURE, getAnchorText: t => t('common.retry')},
  'alerts-suhoor': {
    seed: context => {
      seedNewUser(context);
      context.stores.alertSettings.updateData(settings => ({...settings, hasSuhoorReminder: true}));
    },
    steps: ({t, pressControl}) => pressControl(t('today.openSettings')),
    getAnchorText: t => t('alerts.suhoor.title'),
  },
  'alerts-sounds': {seed: seedNewUser, steps: openSounds},
  'alerts-sounds-bundled-only': {
    configure: fakes => fakes.soundPlayer.setAvailableSounds(['classic', 'beep']),
    seed: seedNewUser,
    steps: openSounds,
  },
  'alerts-sounds-all-playing': {
    // The browser's player is replaced, so that the scenario requests no recording.
    configure: fakes => {
      fakes.soundPlayer = createFakeSoundPlayer();
      fakes.soundPlayer.setAvailableSounds(SOUND_NAMES);
    },
    seed: seedNewUser,
    steps: async driver => {
      const {t, pressControl} = driver;
      await openSounds(driver);
      await pressControl(t('alerts.sound.play', {sound: t('alerts.sounds.madinah.name')}));
    },
  },
  'alerts-check': {seed: seedNewUser, steps: openCheck},
  'alerts-check-ios': {
    ...createPermissionScenario({exactAlarms: 'notApplicable', batteryExemption: 'notApplicable'}),
    steps: openCheck,
  },
  'alerts-check-denied': {
    ...createPermissionScenario({
      notifications: 'denied',
      exactAlarms: 'denied',
      batteryExemption: 'denied',
    }),
    steps: openCheck,
  },
  'alerts-check-failure': {...SYNC_FAILURE, steps: openCheck},
  'alerts-check-all-off': {
    seed: context => {
      seedNewUser(context);
      PRAYERS.forEach(prayer => setPrayerAlert(context, prayer, {mode: 'off'}));
    },
    steps: openCheck,
  },
};
