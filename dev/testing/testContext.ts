import {createStores} from '../../src/store';
import {loadAllStores} from '../../src/store/loading';
import {createFakeServices, type FakeServices} from '../fakes';
import {
  configureDevice,
  seedStorage,
  type Scenario,
  type ScenarioContext,
} from '../scenarios/scenario';

/** Returns fakes whose storage holds the scenario's data. */
export async function createTestServices(scenario: Scenario = {}): Promise<FakeServices> {
  const services = createFakeServices();
  configureDevice(services, scenario);
  await seedStorage(services, scenario.seed);
  return services;
}

/** Returns new, loaded stores over `services`, as after an app restart. */
export async function loadContext(services: FakeServices): Promise<ScenarioContext> {
  const stores = createStores(services);
  await loadAllStores(stores);
  return {services, stores};
}

export async function createTestContext(scenario?: Scenario): Promise<ScenarioContext> {
  return loadContext(await createTestServices(scenario));
}
