import {act, screen} from '@testing-library/react-native';
import {ALERT_SCENARIOS} from '../../../dev/scenarios/alertScenarios';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {advanceTimers, pressControl, renderApp, restartApp} from '../../../dev/testing/renderApp';
import {showFriendNotification} from '../../tasks/alerts/showFriendNotification';

const NEW_USER = {seed: seedNewUser};

async function returnToForeground({appLifecycle}) {
  act(() => appLifecycle.setActive(false));
  act(() => appLifecycle.setActive(true));
  await advanceTimers();
}

async function openSettingsRow(name, scenario = NEW_USER) {
  const {services} = await renderApp(scenario);
  await pressControl('button', 'Settings');
  await pressControl('button', name);
  return services;
}

describe('alert sheet', () => {
  test("shows the alert's time", async () => {
    await renderApp(NEW_USER);
    await pressControl('button', /^Maghrib, /);
    await pressControl('radio', /-10$/);
    expect(screen.getByText('16:02')).toBeOnTheScreen();
  });

  test("an offset leaves the prayer's time unchanged", async () => {
    await renderApp(NEW_USER);
    await pressControl('button', /^Maghrib, /);
    await pressControl('radio', /-10$/);
    await pressControl('button', 'Save');
    expect(screen.getByLabelText(/^Maghrib, 16:12/)).toBeOnTheScreen();
  });

  test('shows the saved mode on the row after a restart', async () => {
    const {services} = await renderApp(NEW_USER);
    await pressControl('button', /^Isha, /);
    await pressControl('radio', 'Silent');
    await pressControl('button', 'Save');
    await restartApp(services);
    expect(screen.getByLabelText(/^Isha, .*Alert: silent/)).toBeOnTheScreen();
  });
});

describe('banner', () => {
  test('opens the system settings when notifications are denied', async () => {
    const {services} = await renderApp(ALERT_SCENARIOS['alerts-banner-denied']);
    await pressControl('button', 'Open settings');
    expect(services.systemSettings.getOpenCount()).toBe(1);
  });

  test('clears on return once notifications are allowed', async () => {
    const {services} = await renderApp(ALERT_SCENARIOS['alerts-banner-denied']);
    services.notificationScheduler.setPermissions({notifications: 'granted'});
    await returnToForeground(services);
    expect(screen.queryByText('Adhan alerts are off')).toBeNull();
  });

  test('shows the system prompt if it was never shown', async () => {
    const {services} = await renderApp({
      ...NEW_USER,
      configure: fakes =>
        fakes.notificationScheduler.setPermissions({notifications: 'undetermined'}),
    });
    await pressControl('button', 'Allow');
    expect(services.notificationScheduler.readPermissions().notifications).toBe('granted');
  });

  test('retries a failed sync', async () => {
    const {services} = await renderApp(ALERT_SCENARIOS['alerts-banner-failure']);
    services.notificationScheduler.setBehavior({isSchedulingFailing: false});
    await pressControl('button', 'Retry');
    expect(services.notificationScheduler.listPending()).toHaveLength(36);
  });
});

describe('adhan sound', () => {
  test('offers only the sounds in the build, with Classic in the absence of Makkah', async () => {
    await openSettingsRow(/^Adhan sound/, ALERT_SCENARIOS['alerts-sounds-bundled-only']);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.getByRole('radio', {name: /^Classic/})).toBeChecked();
  });

  test('stops the preview on leaving the screen', async () => {
    const {soundPlayer} = await openSettingsRow(/^Adhan sound/);
    await pressControl('button', 'Play Madinah');
    expect(soundPlayer.getPlayingSound()).toBe('madinah');
    await pressControl('button', 'Back');
    expect(soundPlayer.getPlayingSound()).toBeNull();
  });

  test('stops the preview on leaving the app', async () => {
    const services = await openSettingsRow(/^Adhan sound/);
    await pressControl('button', 'Play Madinah');
    await returnToForeground(services);
    expect(screen.getByRole('button', {name: 'Play Madinah'})).toBeOnTheScreen();
  });
});

test('the Suhoor switch schedules the reminder', async () => {
  const {services} = await renderApp({...NEW_USER, now: '2027-02-16T01:00:00Z'});
  await pressControl('button', 'Settings');
  await pressControl('switch', /^Suhoor reminder/);
  expect(services.notificationScheduler.listPending()[0].title).toMatch(/^Suhoor ends at/);
});

describe('alert check', () => {
  test('opens the system page of each fix', async () => {
    const {notificationScheduler} = await openSettingsRow(
      /^Alert check/,
      ALERT_SCENARIOS['alerts-check-denied'],
    );
    await pressControl('button', 'Allow exact alarms');
    await pressControl('button', 'Open battery settings');
    expect(notificationScheduler.openedSettings.getState()).toEqual(['exactAlarms', 'battery']);
  });

  test('shows the next alert', async () => {
    await openSettingsRow(/^Alert check/, ALERT_SCENARIOS['alerts-modes']);
    expect(screen.getByText('16:02')).toBeOnTheScreen();
  });

  test('sends a test alert', async () => {
    const {notificationScheduler} = await openSettingsRow(/^Alert check/);
    await pressControl('button', 'Send a test alert');
    expect(notificationScheduler.listPending()[0].title).toBe('Test alert');
  });
});

describe('tapping a notification', () => {
  test('an alert opens Today', async () => {
    const {notificationScheduler} = await openSettingsRow(/^Alert check/);
    act(() => notificationScheduler.pressNotification(notificationScheduler.listPending()[0]));
    await advanceTimers();
    expect(screen.getByRole('tab', {name: /^Today/})).toBeSelected();
  });

  async function seedPressedFriendNotification(context) {
    const {listDelivered, pressNotification} = context.services.notificationScheduler;
    seedNewUser(context);
    await showFriendNotification(context, {id: 'nudge', title: 'Nudge', body: 'Asr'});
    pressNotification(listDelivered()[0]);
  }

  test("a friend's notification opens Friends from a cold start", async () => {
    await renderApp({seed: seedPressedFriendNotification});
    expect(screen.getByRole('tab', {name: /^Friends/})).toBeSelected();
  });

  test('a notification is not handled again on the next launch', async () => {
    const {services} = await renderApp({seed: seedPressedFriendNotification});
    await restartApp(services);
    expect(screen.getByRole('tab', {name: /^Today/})).toBeSelected();
  });
});
