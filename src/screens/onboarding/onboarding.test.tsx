import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTimers, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {LOCATION_FAILURES} from '../../services/locationProvider';

async function openLocationStep(outcome = 'granted') {
  const context = await renderApp({configure: fakes => fakes.locationProvider.setOutcome(outcome)});
  await pressControl('button', 'Begin');
  return context;
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

async function enterCoordinates(latitude, longitude) {
  const context = await openLocationStep();
  await pressControl('button', 'Choose a city');
  await pressControl('radio', 'Coordinates');
  await enterText('Latitude', latitude);
  await enterText('Longitude', longitude);
  return context;
}

describe('location step', () => {
  test('gives the reason before any system prompt', async () => {
    const {services} = await openLocationStep();
    expect(screen.getByText(/uses your location to work out prayer times/)).toBeOnTheScreen();
    expect(services.locationProvider.getPromptCount()).toBe(0);
  });

  test.each(LOCATION_FAILURES)(
    'leads from %s to manual entry, with no default city',
    async failure => {
      const {stores} = await openLocationStep(failure);
      await pressControl('button', 'Use my location');
      expect(screen.getByLabelText('City or town')).toBeOnTheScreen();
      expect(stores.settings.getData().location).toBeNull();
    },
  );

  test('links to the system settings when access is blocked', async () => {
    const {services} = await openLocationStep('blocked');
    await pressControl('button', 'Use my location');
    await pressControl('button', 'Open settings');
    expect(services.systemSettings.getOpenCount()).toBe(1);
  });

  test("offers the largest cities of the device's time zone", async () => {
    await openLocationStep();
    await pressControl('button', 'Choose a city');
    await pressControl('button', /^Birmingham, United Kingdom/);
    expect(screen.getByText('Today in Birmingham')).toBeOnTheScreen();
  });

  test('leads from a search with no match to coordinate entry', async () => {
    await openLocationStep();
    await pressControl('button', 'Choose a city');
    await enterText('City or town', 'zzzz');
    await pressControl('button', 'Enter coordinates');
    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });

  test('preselects the method of a city found in Arabic', async () => {
    await openLocationStep();
    await pressControl('button', 'Choose a city');
    await enterText('City or town', 'مكة');
    await pressControl('button', /^Makkah, Saudi Arabia/);
    expect(screen.getByText('Umm al-Qura (Makkah)')).toBeOnTheScreen();
  });
});

describe('coordinate entry', () => {
  test('shows the error of each field and saves nothing', async () => {
    const {stores} = await enterCoordinates('95', '');
    await pressControl('button', 'Save location');
    expect(screen.getByText('Latitude runs from -90 to 90.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a longitude.')).toBeOnTheScreen();
    expect(stores.settings.getData().location).toBeNull();
  });

  test('saves the zone selected in the picker', async () => {
    const {stores} = await enterCoordinates('20,5', '٥٠');
    await pressControl('button', /^Time zone/);
    await enterText('Search by city or country', 'saudi');
    await pressControl('radio', /^Riyadh/);
    await pressControl('button', 'Save location');
    expect(stores.settings.getData().location).toMatchObject({
      latitude: 20.5,
      longitude: 50,
      timeZone: 'Asia/Riyadh',
      source: 'manual',
    });
  });

  test('discards typed coordinates after a confirmation', async () => {
    await enterCoordinates('20', '');
    await pressControl('button', 'Back');
    await pressControl('button', 'Discard');
    expect(screen.getByText('Where do you pray?')).toBeOnTheScreen();
  });
});

test('the preview follows the Asr school', async () => {
  await openLocationStep();
  await pressControl('button', 'Use my location');
  expect(screen.getByText('13:54')).toBeOnTheScreen();
  await pressControl('radio', /^Hanafi/);
  expect(screen.getByText('14:25')).toBeOnTheScreen();
});

test('"Not now" leads to Today', async () => {
  await openLocationStep();
  await pressControl('button', 'Use my location');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Not now');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});
