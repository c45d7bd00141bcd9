import type {Backup} from '../../src/tasks/userData/backupFile';
import {createDailyUserBackup} from './dataSeeds';
import {LONDON} from './locations';
import type {Scenario, Scenarios, ScreenDriver} from './scenario';
import {seedNewUser} from './seeds';
import {MEMBER_SCENARIO} from './testIdentities';

const OPEN_PAUSE = {
  id: 'open-pause',
  start: {date: '2027-01-08', prayer: 'asr'},
  end: null,
  mutesAlerts: true,
};

interface FileOptions {
  getChanges?: (backup: Backup) => object;
  maxLength?: number;
  sizeBytes?: number;
}

async function pickFile(
  {t, pressControl, services, stores}: ScreenDriver,
  {getChanges, maxLength, sizeBytes}: FileOptions = {},
): Promise<void> {
  const backup = await createDailyUserBackup(400);
  const text = JSON.stringify({...backup, ...getChanges?.(backup)}).slice(0, maxLength);
  services.documentStore.setPickedFile({text, sizeBytes});
  if (stores.settings.getData().onboarded) {
    await pressControl(t('today.openSettings'));
  }
  await pressControl(t('backup.restore.title'));
}

function createPickScenario(options?: FileOptions): Scenario {
  return {seed: seedNewUser, steps: driver => pickFile(driver, options)};
}

async function openDeletionDialog({t, pressControl}: ScreenDriver): Promise<void> {
  await pressControl(t('today.openSettings'));
  await pressControl(t('backup.deletion.title'));
}

async function confirmDeletion(driver: ScreenDriver): Promise<void> {
  await openDeletionDialog(driver);
  await driver.pressControl(driver.t('backup.deletion.confirm'));
}

export const DATA_SCENARIOS: Scenarios = {
  'data-restore': createPickScenario(),
  'data-restore-paused': createPickScenario({getChanges: () => ({pauses: [OPEN_PAUSE]})}),
  'data-restore-onboarding': {
    steps: driver =>
      pickFile(driver, {
        getChanges: ({settings}) => ({
          settings: {...settings, location: {...LONDON, source: 'gps'}},
        }),
      }),
  },
  'data-restore-unsaved': {
    seed: seedNewUser,
    steps: async driver => {
      await pickFile(driver);
      driver.services.keyValueStorage.failWrites();
      await driver.pressControl(driver.t('backup.restore.confirm'));
    },
  },
  'data-file-foreign': createPickScenario({getChanges: () => ({format: 'other'})}),
  'data-file-newer': createPickScenario({getChanges: ({version}) => ({version: version + 1})}),
  'data-file-truncated': createPickScenario({maxLength: 1000}),
  'data-file-invalid': createPickScenario({getChanges: () => ({prayerLogs: [{}]})}),
  'data-file-too-large': createPickScenario({sizeBytes: Infinity}),
  'data-delete': {seed: seedNewUser, steps: openDeletionDialog},
  'data-delete-done': {...MEMBER_SCENARIO, steps: confirmDeletion},
  'data-delete-unreachable': {
    ...MEMBER_SCENARIO,
    steps: driver => {
      driver.services.communityApi.setAvailability('unreachable');
      return confirmDeletion(driver);
    },
  },
  'data-delete-incomplete': {
    configure: ({documentStore}) => {
      documentStore.clearCachedFiles = () => Promise.reject(new Error('Simulated unlink failure'));
    },
    seed: seedNewUser,
    steps: confirmDeletion,
  },
  'data-settings-damaged': {
    seed: ({services}) => services.keyValueStorage.entries.set('settings', '{"version":1,"da'),
  },
};
