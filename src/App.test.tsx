import {act, screen} from '@testing-library/react-native';
import {seedEstablishedUser, seedNewUser} from '../dev/scenarios/seeds';
import {advanceTimers, launchApp, pressControl, renderApp} from '../dev/testing/renderApp';
import {createTestServices} from '../dev/testing/testContext';

test('Retry opens Today after the settings could not be read', async () => {
  const services = await createTestServices({seed: seedNewUser});
  services.keyValueStorage.failReads();
  await launchApp(services);
  services.keyValueStorage.clearFailures();
  await pressControl('button', 'Retry');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('reports an unreadable month of history', async () => {
  const services = await createTestServices({seed: seedEstablishedUser});
  services.keyValueStorage.failReads(key => key.endsWith('2026-10'));
  await launchApp(services);
  expect(screen.getByText(/Some saved data couldn’t be read/)).toBeOnTheScreen();
});

describe('after a failed write', () => {
  async function renderAppWithFailedWrite() {
    const {services, stores} = await renderApp({seed: seedNewUser});
    services.keyValueStorage.failWrites();
    await act(async () => stores.settings.changeSettings({theme: 'dark'}));
    await advanceTimers();
    return services;
  }

  test('says that changes are not saved', async () => {
    await renderAppWithFailedWrite();
    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  test('Retry stores the change', async () => {
    const {keyValueStorage} = await renderAppWithFailedWrite();
    keyValueStorage.clearFailures();
    await pressControl('button', 'Retry');
    expect(keyValueStorage.entries.get('settings')).toContain('"theme":"dark"');
  });
});

test("starts in the device's language", async () => {
  await renderApp({
    configure: fakes => fakes.systemSettings.setPreferences({language: 'ar'}),
    seed: seedNewUser,
  });
  expect(screen.getByRole('tab', {name: 'اليوم'})).toBeOnTheScreen();
});
