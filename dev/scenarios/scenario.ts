import type {TFunction} from 'i18next';
import {createStores, type Stores} from '../../src/store';
import {loadAllStores} from '../../src/store/loading';
import type {FakeServices} from '../fakes';
import {DEFAULT_NOW, DEFAULT_TIME_ZONE} from '../fakes/clock';

export interface ScenarioContext {
  services: FakeServices;
  stores: Stores;
}

/** Operates the running app by accessible name, or by a part of one. */
export interface ScreenDriver extends ScenarioContext {
  t: TFunction;
  pressControl: (label: string) => Promise<void>;
  enterText: (label: string, value: string) => Promise<void>;
}

export type Seed = (context: ScenarioContext) => unknown;

/** A reproducible state of the app, for the preview, screenshots and tests. */
export interface Scenario {
  /** Uses the real clock, the browser's locale and the real server instead of fixed values. */
  isLive?: boolean;
  /** ISO instant at launch. */
  now?: string;
  /** The device's zone. */
  timeZone?: string;
  /** Sets up the fakes before every launch. */
  configure?: (fakes: FakeServices) => void;
  /** Writes the stored data before the first launch. */
  seed?: Seed;
  /** Reaches the state of interest after the first launch. */
  steps?: (driver: ScreenDriver) => Promise<void>;
  /** Returns text that marks the state. After `steps`, the preview waits for it and scrolls to it. */
  getAnchorText?: (t: TFunction) => string;
}

export type Scenarios = Record<string, Scenario>;

export function configureDevice(
  fakes: FakeServices,
  {isLive, now, timeZone, configure}: Scenario,
): void {
  const {clock, systemSettings} = fakes;
  clock.setNow(now ?? (isLive ? clock.getNow() : DEFAULT_NOW));
  clock.setTimeZone(timeZone ?? (isLive ? clock.getTimeZone() : DEFAULT_TIME_ZONE));
  if (!isLive) {
    systemSettings.setPreferences({uses24HourClock: true, decimalSeparator: '.'});
  }
  configure?.(fakes);
}

/** Runs `seed` against stores of its own, so the app then reads the result from storage. */
export async function seedStorage(fakes: FakeServices, seed: Seed | undefined): Promise<void> {
  const stores = createStores(fakes);
  await loadAllStores(stores);
  await seed?.({services: fakes, stores});
  await stores.persistence.flushWrites();
}
