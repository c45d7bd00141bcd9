import {act, screen} from '@testing-library/react-native';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {DATA_SCENARIOS} from '../../../dev/scenarios/dataScenarios';
import {MEMBER_SCENARIO} from '../../../dev/scenarios/testIdentities';
import {pressButtons} from '../../../dev/testing/pressButtons';
import {advanceTimers, pressControl, renderApp, restartApp} from '../../../dev/testing/renderApp';
import fixture from '../../tasks/userData/backupVersion1.fixture.json';

const TWO_POLL_INTERVALS_MS = 120_000;

async function openSettings(scenario) {
  const context = await renderApp(scenario);
  await pressButtons(context.stores.locale.getState().t('today.openSettings'));
  return context;
}

async function pickFile({documentStore}, backup = fixture) {
  documentStore.setPickedFile({text: JSON.stringify(backup)});
  await pressButtons(/Restore a backup/);
}

describe('restoring', () => {
  test('the contents of a backup are shown before anything is merged', async () => {
    const {services, stores} = await openSettings({seed: seedNewUser});
    await pickFile(services);

    expect(screen.getByText('31 December 2026 to 1 January 2027')).toBeOnTheScreen();
    expect(screen.getByText(/That pause ends when the backup was made/)).toBeOnTheScreen();
    expect(stores.prayerLogs.getState().logsByMonth).toEqual({});
  });

  test('a refusal names its cause', async () => {
    const {services} = await renderApp();
    await pickFile(services, {...fixture, savedItems: [{id: 1001}]});

    expect(screen.getByText(/“savedItems\[0\].savedAt” is missing/)).toBeOnTheScreen();
  });

  test('a restored onboarding asks for notifications and schedules alerts', async () => {
    const {services} = await renderApp();
    await pickFile(services, {...fixture, pauses: []});
    await pressButtons('Restore', 'Allow notifications');

    expect(services.notificationScheduler.readPermissions().notifications).toBe('granted');
    expect(services.notificationScheduler.listPending()).not.toEqual([]);
  });

  test('a restored GPS location follows the phone abroad and keeps its method', async () => {
    const {services, stores} = await renderApp();
    await pickFile(services);
    await pressButtons('Restore', 'Allow notifications');
    await advanceTimers(1000);

    expect(services.locationProvider.getPromptCount()).toBe(1);
    expect(stores.settings.getData()).toMatchObject({
      location: {countryCode: 'GB', source: 'gps'},
      calculation: fixture.settings.calculation,
    });
  });

  test('a failed write keeps the sheet open until Retry succeeds', async () => {
    const {services} = await renderApp();
    await pickFile(services);
    services.keyValueStorage.failWrites();
    await pressButtons('Restore');
    expect(screen.getByText('The backup isn’t restored yet')).toBeOnTheScreen();

    services.keyValueStorage.clearFailures();
    await pressButtons('Try again');
    expect(screen.getByText('Your backup is restored')).toBeOnTheScreen();
  });

  test('every tab opens with logs at the limits of the date range', async () => {
    const {services} = await renderApp();
    const prayerLogs = ['1969-01-01', '2076-12-31'].map(date => ({...fixture.prayerLogs[0], date}));
    await pickFile(services, {...fixture, prayerLogs});
    await pressButtons('Restore', 'Allow notifications');
    for (const name of ['Tracker', 'Grow', 'Tools', 'Friends']) {
      await pressControl('tab', name);
    }

    expect(services.errorLog.errors.getState()).toEqual([]);
  });
});

describe('deleting', () => {
  test('declining the confirmation keeps the token', async () => {
    const {services} = await openSettings(MEMBER_SCENARIO);
    await pressButtons('Delete all data', 'Keep my data');

    expect(await services.secureStorage.getToken()).not.toBeNull();
  });

  test('timers and background events write nothing back', async () => {
    const {services} = await openSettings(MEMBER_SCENARIO);
    await pressButtons('Delete all data', 'Delete everything');
    services.clock.setNow('2027-01-10T10:00:00Z');
    await advanceTimers(TWO_POLL_INTERVALS_MS);
    await act(async () => {
      services.appLifecycle.setActive(false);
      services.pushGateway.emitMessage();
      await services.backgroundFetch.runScheduledTask();
      services.appLifecycle.setActive(true);
    });
    await advanceTimers(1000);

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
    expect(services.notificationScheduler.listPending()).toEqual([]);
    expect(services.widgetPublisher.getSnapshot()).toBeNull();
  });

  test('onboarding works again, with none of the old history', async () => {
    const {services} = await openSettings(MEMBER_SCENARIO);
    await pressButtons('Delete all data', 'Delete everything', 'Begin', 'Use my location');
    await advanceTimers(1000);
    await pressButtons('Continue', 'Continue', 'Allow notifications');
    const {stores} = await restartApp(services);

    expect(screen.getByRole('tab', {name: 'Today'})).toBeOnTheScreen();
    expect(stores.prayerLogs.getState().logsByMonth).toEqual({});
  });

  test.each([
    ['Retry', ['deleteProfile']],
    ['Delete from this phone only', []],
  ])('after an unreachable server, “%s” returns to onboarding', async (label, expectedRequests) => {
    const {communityApi} = (await openSettings(MEMBER_SCENARIO)).services;
    communityApi.setAvailability('unreachable');
    await pressButtons('Delete all data', 'Delete everything');
    communityApi.setAvailability('available');
    communityApi.requests.setState([], true);
    await pressButtons(label);

    expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
    expect(communityApi.requests.getState()).toEqual(expectedRequests);
  });

  test('a failed step is named until Retry completes it', async () => {
    const {services} = await openSettings({seed: seedNewUser});
    jest.spyOn(services.documentStore, 'clearCachedFiles').mockRejectedValueOnce(new Error('EIO'));
    await pressButtons('Delete all data', 'Delete everything');
    expect(screen.getByText('Temporary files')).toBeOnTheScreen();

    await pressButtons('Retry');
    expect(screen.getByText('Your data has been deleted')).toBeOnTheScreen();
  });

  test('a user whose settings are damaged can delete everything and start again', async () => {
    await renderApp(DATA_SCENARIOS['data-settings-damaged']);
    await pressButtons(/Delete all data/, 'Delete everything');

    expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
  });
});
