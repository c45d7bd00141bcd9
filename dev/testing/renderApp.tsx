import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../src/App';
import {createStores} from '../../src/store';
import type {FakeServices} from '../fakes';
import type {Scenario, ScenarioContext} from '../scenarios/scenario';
import {createTestServices} from './testContext';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

beforeEach(() => {
  jest.useFakeTimers();
});

/** Runs pending promises, and the timers due within `durationMs`. The fake `Clock` does not move. */
export async function advanceTimers(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services: FakeServices): Promise<ScenarioContext> {
  const stores = createStores(services);
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} stores={stores} />
    </SafeAreaProvider>,
  );
  // The first call loads the essential stores, and the second the remaining ones.
  await advanceTimers();
  await advanceTimers();
  return {services, stores};
}

/** Renders the whole app on fakes, under Jest's fake timers. The scenario's `steps` are not run. */
export async function renderApp(scenario?: Scenario): Promise<ScenarioContext> {
  return launchApp(await createTestServices(scenario));
}

export async function restartApp(services: FakeServices): Promise<ScenarioContext> {
  await advanceTimers();
  screen.unmount();
  return launchApp(services);
}

/** Sets the device clock and lets the app's one-second tick read it. */
export async function setClock(services: FakeServices, instant: string): Promise<void> {
  services.clock.setNow(instant);
  await advanceTimers(1000);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTimers();
}
