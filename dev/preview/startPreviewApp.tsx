import {createRoot, type Root} from 'react-dom/client';
import {App} from '../../src/App';
import {createStores} from '../../src/store';
import {registerBackgroundHandlers} from '../../src/tasks/startup';
import type {FakeServices} from '../fakes';
import {getScenario, SCENARIOS} from '../scenarios';
import {configureDevice, seedStorage} from '../scenarios/scenario';
import {createPreviewFakes} from './createPreviewFakes';
import {DeviceFrame} from './DeviceFrame';
import type {PreviewOptions} from './previewOptions';
import {createScreenDriver} from './screenDriver';
import {createPreviewCommunityApi} from './services/communityApi';

const SEEDED_SCENARIO_KEY = 'seededScenario';

let activeRoot: Root | undefined;

/**
 * Clears this tab's storage unless it already holds `scenarioName`, so a reload acts as a restart.
 * Returns true if it was cleared.
 */
function resetStorageForScenario(scenarioName: string): boolean {
  if (sessionStorage.getItem(SEEDED_SCENARIO_KEY) === scenarioName) {
    return false;
  }
  sessionStorage.clear();
  sessionStorage.setItem(SEEDED_SCENARIO_KEY, scenarioName);
  return true;
}

async function applyAppearance(
  fakes: FakeServices,
  {theme, language, fontScale}: PreviewOptions,
): Promise<void> {
  fakes.systemSettings.setPreferences({fontScale, ...(language && {language})});
  if (theme) {
    await seedStorage(fakes, ({stores}) => stores.settings.changeSettings({theme}));
  }
}

export async function startPreviewApp(
  container: HTMLElement,
  options: PreviewOptions,
): Promise<void> {
  activeRoot?.unmount();
  const scenario = getScenario(options.scenario ?? 'fresh-install');
  const isFirstLaunch = options.scenario !== undefined && resetStorageForScenario(options.scenario);

  const fakes = createPreviewFakes(options.scenario === undefined ? localStorage : sessionStorage);
  configureDevice(fakes, {...scenario, now: options.now?.toISOString() ?? scenario.now});
  if (isFirstLaunch) {
    await seedStorage(fakes, scenario.seed);
  }
  await applyAppearance(fakes, options);
  await Promise.all([...document.fonts].map(font => font.load()));
  fakes.clock.start();

  const services = scenario.isLive ? {...fakes, communityApi: createPreviewCommunityApi()} : fakes;
  performance.mark('appStart');
  const stores = createStores(services);
  registerBackgroundHandlers({services, stores});
  activeRoot = createRoot(container);
  activeRoot.render(
    <DeviceFrame stores={stores} hasSystemBars={options.systemBars}>
      <App services={services} stores={stores} />
    </DeviceFrame>,
  );

  const driver = await createScreenDriver({services: fakes, stores});
  if (isFirstLaunch) {
    await scenario.steps?.(driver);
  }
  window.preview = {
    fakes,
    scenarioNames: Object.keys(SCENARIOS),
    openScenario: name => startPreviewApp(container, {...options, scenario: name}),
  };
}
