import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {POSITIONS} from '../../../../dev/fakes/locationProvider';
import {QIBLA_SCENARIOS} from '../../../../dev/scenarios/qiblaScenarios';
import {advanceTimers, pressControl, renderApp} from '../../../../dev/testing/renderApp';
import {Needle} from './dial/Needle';
import * as dialGeometry from './dial/dialGeometry';
import {FigureOfEight} from './FigureOfEight';
import * as compassHook from './useCompass';

async function openCompass(scenarioName = 'qibla') {
  const {services} = await renderApp(QIBLA_SCENARIOS[scenarioName]);
  await pressControl('tab', /Tools/);
  await pressControl('button', /Open compass/);
  await advanceTimers(600);
  return services;
}

async function turnPhone({motionSensors}, headingDeg, durationMs = 400) {
  motionSensors.setConditions({headingDeg});
  await advanceTimers(durationMs);
}

/** Turns left by 1° a sample, and lets React render after each. */
async function turnPhoneGradually(services, sampleCount) {
  for (let index = 0; index < sampleCount; index += 1) {
    await turnPhone(services, services.motionSensors.getConditions().headingDeg - 1, 20);
  }
}

/** Returns the rotations that apply to a dial label, from the label outward. */
function listLabelRotations(label) {
  const rotations = [];
  for (
    let node = screen.getAllByText(label, {includeHiddenElements: true}).at(-1);
    node;
    node = node.parent
  ) {
    const isAnimated = typeof node.type === 'string' && node.props.jestAnimatedStyle;
    const rotation = isAnimated && getAnimatedStyle(node).transform?.find(step => step.rotate);
    if (rotation) {
      rotations.push(Math.round(parseFloat(rotation.rotate)));
    }
  }
  return rotations;
}

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('guidance', () => {
  test('gives the turn, bearing, heading and distance within a second', async () => {
    await openCompass();
    for (const text of ['Turn right 41°', '119°', '78°', '4,794 km']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('corrects for the declination in Cape Town', async () => {
    await openCompass('qibla-cape-town');
    expect(screen.getByText('Turn left 127°')).toBeOnTheScreen();
  });

  test('pulses once while the phone wavers around the Qibla', async () => {
    const services = await openCompass();
    for (const headingDeg of [118, 123, 119]) {
      await turnPhone(services, headingDeg);
      expect(screen.getByText('Facing the Qibla')).toBeOnTheScreen();
    }
    expect(services.haptics.pulses.getState()).toEqual(['success']);
  });

  test('announces a changing turn once every 2.5 seconds', async () => {
    await turnPhoneGradually(await openCompass(), 50);
    // React renders only at the end of each advance.
    await advanceTimers(200);
    await advanceTimers(1300);
    expect(listAnnouncements()).toEqual(['Turn right 41°', 'Turn right 91°']);
  });

  test('announces alignment at once', async () => {
    await turnPhone(await openCompass(), 119);
    expect(listAnnouncements().at(-1)).toBe('Facing the Qibla');
  });
});

describe('rendering', () => {
  test('the dial rotates and its labels stay upright without a render of the dial', async () => {
    const labelRenderSpy = jest.spyOn(dialGeometry, 'toCartesian');
    const services = await openCompass();
    expect(labelRenderSpy).toHaveBeenCalled();
    labelRenderSpy.mockClear();
    await turnPhoneGradually(services, 50);
    await advanceTimers(600);
    expect(listLabelRotations('N')).toEqual([28, -28]);
    expect(labelRenderSpy).not.toHaveBeenCalled();
  });

  test('50 samples in a second render the text 5 times', async () => {
    const services = await openCompass();
    const renderSpy = jest.spyOn(compassHook, 'useCompass');
    await turnPhoneGradually(services, 50);
    expect(renderSpy).toHaveBeenCalledTimes(5);
  });
});

describe('sensors', () => {
  test('stop when the screen is left', async () => {
    const {motionSensors} = await openCompass();
    await pressControl('button', 'Back');
    expect(motionSensors.isRunning()).toBe(false);
  });

  test('run only while the app is active', async () => {
    const {appLifecycle, motionSensors} = await openCompass();
    await act(async () => appLifecycle.setActive(false));
    expect(motionSensors.isRunning()).toBe(false);
    await act(async () => appLifecycle.setActive(true));
    expect(motionSensors.isRunning()).toBe(true);
  });
});

describe('states', () => {
  test('interference replaces alignment with the figure of eight', async () => {
    const {motionSensors} = await openCompass('qibla-aligned');
    motionSensors.setConditions({disturbanceMicrotesla: 45});
    await advanceTimers(600);
    expect(screen.queryByText('Facing the Qibla')).toBeNull();
    expect(screen.UNSAFE_queryByType(FigureOfEight)).not.toBeNull();
  });

  test('a steep tilt asks for the phone to be held flatter', async () => {
    await openCompass('qibla-tilted');
    expect(screen.getByText('Hold the phone flatter')).toBeOnTheScreen();
  });

  test('without a magnetometer the bearing is text with its compass point', async () => {
    await openCompass('qibla-no-sensor');
    for (const text of ['119°', 'East-southeast', 'This phone has no compass']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a silent sensor gives the bearing and the figure of eight', async () => {
    await openCompass('qibla-silent-sensor');
    await advanceTimers(2400);
    expect(screen.getByText('119°')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(FigureOfEight)).not.toBeNull();
  });

  test('at the Kaaba there is no needle', async () => {
    await openCompass('qibla-at-kaaba');
    expect(screen.getByRole('heading', {name: 'You are at the Kaaba'})).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Needle)).toBeNull();
  });

  test('near a magnetic pole the sensors are not used', async () => {
    const {motionSensors} = await openCompass('qibla-near-pole');
    expect(screen.getByText('Near a magnetic pole')).toBeOnTheScreen();
    expect(motionSensors.isRunning()).toBe(false);
  });

  test('the help sheet gives the Qibla relative to the sun', async () => {
    await openCompass('qibla-help');
    await pressControl('button', 'Compass help');
    expect(screen.getByText('The Qibla is 34° to the left of the sun')).toBeOnTheScreen();
  });
});

describe('saved location', () => {
  test("has no notice while its UTC offset is the device's", async () => {
    await openCompass();
    expect(screen.queryByRole('button', {name: 'Refresh'})).toBeNull();
  });

  test.each([
    ['qibla-stale-location', POSITIONS.Karachi, '268°'],
    ['qibla-at-kaaba', {latitude: 21.4225, longitude: 39.87}, '270°'],
  ])(
    'in %s, a refresh gives the new bearing and ends the notice',
    async (name, position, bearing) => {
      const {locationProvider} = await openCompass(name);
      locationProvider.setCoordinates(position);
      await pressControl('button', 'Refresh');
      expect(screen.getByText(bearing)).toBeOnTheScreen();
      expect(screen.queryByRole('button', {name: 'Refresh'})).toBeNull();
    },
  );
});
