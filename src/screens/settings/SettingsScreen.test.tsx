import {fireEvent, screen} from '@testing-library/react-native';
import {POSITIONS} from '../../../dev/fakes/locationProvider';
import {JAKARTA} from '../../../dev/scenarios/locations';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {advanceTimers, pressControl, renderApp, restartApp} from '../../../dev/testing/renderApp';

async function openSettings(scenario = {}) {
  const context = await renderApp({seed: seedNewUser, ...scenario});
  await pressControl('button', 'Settings');
  return context;
}

describe('location', () => {
  test('a refresh names the new city', async () => {
    const {services} = await openSettings();
    services.locationProvider.setCoordinates(POSITIONS.Birmingham);
    await pressControl('button', 'Use my location');
    expect(screen.getByText('Prayer times updated for Birmingham')).toBeOnTheScreen();
  });

  test('saved coordinates return to Settings without a confirmation', async () => {
    await openSettings();
    await pressControl('button', 'Choose a city');
    await pressControl('radio', 'Coordinates');
    fireEvent.changeText(screen.getByLabelText('Latitude'), '21.42');
    fireEvent.changeText(screen.getByLabelText('Longitude'), '39.83');
    await pressControl('button', 'Save location');
    expect(screen.getByText('Saudi Arabia · UTC+3')).toBeOnTheScreen();
  });

  test("Today names the location's clock when the device's offset differs", async () => {
    await renderApp({seed: context => seedNewUser(context, JAKARTA)});
    expect(screen.getByText('Shown in Jakarta time')).toBeOnTheScreen();
  });

  test("Today names the location's clock within a second of a change of device zone", async () => {
    const {services} = await renderApp({seed: seedNewUser});
    services.clock.setTimeZone('Asia/Jakarta');
    await advanceTimers(1000);
    expect(screen.getByText('Shown in London time')).toBeOnTheScreen();
  });

  test('Today names no clock when only the zone names differ', async () => {
    await renderApp({timeZone: 'Europe/Lisbon', seed: seedNewUser});
    expect(screen.queryByText(/^Shown in/)).toBeNull();
  });
});

describe('calculation', () => {
  test("a switch keeps Umm al-Qura's 90 minutes in Ramadan", async () => {
    const {stores} = await openSettings();
    await pressControl('button', /^Calculation method/);
    await pressControl('radio', /^Umm al-Qura.*90 minutes after Maghrib, and 120 in Ramadan/);
    await pressControl('switch', /^Keep 90 minutes all year/);
    const {maghrib, isha} = stores.prayerCalendar.getState().getTimes('2027-02-15');
    expect(isha - maghrib).toBe(90 * 60_000);
  });

  test("a method shows its effect on today's Fajr", async () => {
    await openSettings();
    await pressControl('button', /^Calculation method/);
    await pressControl('radio', /^Umm al-Qura/);
    expect(screen.getByText(/05:59/)).toBeOnTheScreen();
  });

  test('the high-latitude row says when the method has its own limits', async () => {
    await openSettings();
    await pressControl('button', /^Calculation method/);
    await pressControl('radio', /^Moonsighting Committee/);
    await pressControl('button', 'Done');
    expect(screen.getByText('Your method’s own seasonal limits')).toBeOnTheScreen();
  });

  test('a high-latitude rule shows its effect on today', async () => {
    await openSettings({now: '2027-06-21T12:00:00Z'});
    await pressControl('button', /^High-latitude rule/);
    expect(screen.getByText(/^Today: Fajr 02:3\d/)).toBeOnTheScreen();
    await pressControl('radio', /^Seventh of the night/);
    expect(screen.getByText(/^Today: Fajr 03:4\d/)).toBeOnTheScreen();
  });

  test('the Hijri offset stops at two days', async () => {
    await openSettings();
    await pressControl('button', 'Increase Hijri date');
    await pressControl('button', 'Increase Hijri date');
    expect(screen.getByText('3 Sha’ban 1448')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Increase Hijri date'})).toBeDisabled();
  });
});

describe('Match my mosque', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControl('button', /^Match my mosque/);
  });

  test('shows the moved time beside the calculated one', async () => {
    await pressControl('button', 'Increase Fajr');
    expect(screen.getByText('06:03, was 06:02')).toBeOnTheScreen();
  });

  test('holds Maghrib at sunset', async () => {
    await pressControl('button', 'Decrease Maghrib');
    expect(screen.getByText('16:12, today’s limit')).toBeOnTheScreen();
  });

  test('a reset can be undone', async () => {
    await pressControl('button', 'Increase Fajr');
    await pressControl('button', 'Reset all');
    expect(screen.queryByText(/^06:03/)).toBeNull();
    await pressControl('button', 'Undo');
    expect(screen.getByText(/^06:03/)).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test('the theme survives a restart', async () => {
    const {services} = await openSettings();
    await pressControl('radio', 'Theme, Dark');
    const {stores} = await restartApp(services);
    expect(stores.settings.getData().theme).toBe('dark');
  });

  test("the language can return to the device's", async () => {
    await openSettings();
    await pressControl('radio', 'Language, العربية');
    await pressControl('radio', 'اللغة, تلقائي');
    expect(screen.getByRole('radio', {name: 'Language, System'})).toBeChecked();
  });
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControl('button', /^About Awwab/);
  });

  test('credits the bundled recording with its licence', () => {
    expect(screen.getByText('GPL-2.0-or-later')).toBeOnTheScreen();
  });

  test('says that the text is model-written and unreviewed', () => {
    expect(screen.getByText('Not reviewed by a scholar')).toBeOnTheScreen();
    expect(screen.getByText(/written by an AI model/)).toBeOnTheScreen();
  });
});
