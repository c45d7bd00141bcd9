import duas from '../../src/content/duas.json';
import {loadPresetPhrases} from '../../src/content/loaders';
import type {CounterValues} from '../../src/domain/tasbih/counter';
import {ZAKAT_FIELDS, type ZakatField} from '../../src/domain/zakat/figures';
import type {StreamStatus} from '../../src/services/audioStream';
import {changeCounter} from '../../src/tasks/tools/tasbihCounter';
import {openDhikr, selectPhrase} from '../../src/tasks/tools/tasbihPhrases';
import type {Scenario, ScenarioContext, Scenarios, ScreenDriver, Seed} from './scenario';
import {seedNewUser} from './seeds';
import {buildTasbihHistory, buildZakatHistory} from './toolSeeds';

type Step = (driver: ScreenDriver) => unknown;

function seedToolUser(context: ScenarioContext): void {
  seedNewUser(context);
  changeCounter(context, {count: 21});
  context.stores.tasbihHistory.updateData(() => buildTasbihHistory(120));
  context.stores.zakatHistory.updateData(buildZakatHistory);
}

function seedLastPreset(context: ScenarioContext): void {
  seedNewUser(context);
  for (const {id} of loadPresetPhrases().slice(-1)) {
    selectPhrase(context, id);
  }
}

/** Builds a scenario that opens the Tools tab and then runs `steps`. */
function createScenario(steps: Step[], seed: Seed = seedToolUser): Scenario {
  return {
    seed,
    steps: async driver => {
      await driver.pressControl(driver.t('common.tabs.Tools'));
      for (const runStep of steps) {
        await runStep(driver);
      }
    },
  };
}

function pressLabel(getLabel: (t: ScreenDriver['t']) => string): Step {
  return ({pressControl, t}) => pressControl(getLabel(t));
}

function setCounter(values: CounterValues): Step {
  return driver => changeCounter(driver, values);
}

function fillZakatForm(texts: Partial<Record<ZakatField, string>>): Step {
  return async ({enterText, t}) => {
    for (const field of ZAKAT_FIELDS.filter(name => name in texts)) {
      await enterText(t(`zakat.fields.${field}`), texts[field] ?? '');
    }
  };
}

function playStream(outcome: StreamStatus): Step {
  return async ({services: {audioStream}, pressControl, t}) => {
    audioStream.setConnectionOutcome(outcome);
    await pressControl(t('meccaLive.listen'));
    audioStream.reportStatus(outcome);
  };
}

const openTasbih = pressLabel(t => t('tasbih.title'));
const openTasbihHistory = pressLabel(t => t('tasbih.history.title'));
const openPhraseSheet = pressLabel(t => t('tasbih.phrases.title'));
const openZakat = pressLabel(t => t('zakat.title'));
const openZakatHistory = pressLabel(t => t('zakat.history.title'));
const openMeccaLive = pressLabel(t => t('meccaLive.title'));
const pressCalculate = pressLabel(t => t('zakat.calculate'));
const pressBack = pressLabel(t => t('common.back'));
const goOffline: Step = ({services}) => services.networkMonitor.setOnline(false);

const addCustomPhrase: Step = async ({enterText, pressControl, t}) => {
  await enterText(t('tasbih.phrases.field'), 'Ya Hayyu ya Qayyum');
  await pressControl(t('tasbih.phrases.add'));
};

const openLongDhikr: Step = driver => {
  for (const dua of duas.filter(({repeatCount}) => repeatCount === 10)) {
    openDhikr(driver, {...dua, name: dua.title}, dua.repeatCount);
  }
};

function createResultScenario(texts: Partial<Record<ZakatField, string>>): Scenario {
  return createScenario([openZakat, fillZakatForm({silverPrice: '0.8', ...texts}), pressCalculate]);
}

export const TOOL_SCENARIOS: Scenarios = {
  tools: createScenario([]),
  'tools-first-use-offline': {
    ...createScenario([goOffline], seedNewUser),
    getAnchorText: t => t('meccaLive.listen'),
  },
  'tools-playing': {
    ...createScenario([playStream('playing'), pressBack]),
    getAnchorText: t => t('meccaLive.stop'),
  },
  'tools-tasbih': createScenario([openTasbih]),
  'tools-tasbih-last-phrase': createScenario([openTasbih], seedLastPreset),
  'tools-tasbih-complete': createScenario([openTasbih, setCounter({count: 33, target: 33})]),
  'tools-tasbih-min-target': createScenario([openTasbih, setCounter({count: 0, target: 1})]),
  'tools-tasbih-max-target': createScenario([openTasbih, setCounter({count: 14250, target: 9999})]),
  'tools-tasbih-dhikr': createScenario([
    openTasbih,
    openLongDhikr,
    setCounter({count: 4, target: 10}),
  ]),
  'tools-tasbih-custom-phrase': createScenario([
    openTasbih,
    openPhraseSheet,
    addCustomPhrase,
    openPhraseSheet,
  ]),
  'tools-tasbih-custom-target': createScenario([
    openTasbih,
    pressLabel(t => t('tasbih.target.custom')),
  ]),
  'tools-tasbih-reset': createScenario([openTasbih, pressLabel(t => t('tasbih.reset.action'))]),
  'tools-tasbih-history': createScenario([openTasbih, openTasbihHistory]),
  'tools-tasbih-history-empty': createScenario([openTasbih, openTasbihHistory], seedNewUser),
  'tools-zakat': createScenario([openZakat]),
  'tools-zakat-invalid': createResultScenario({silverPrice: '', goldPrice: '87.480', cash: '-5'}),
  'tools-zakat-discard': createScenario([openZakat, fillZakatForm({cash: '40.000'}), pressBack]),
  'tools-zakat-result': createResultScenario({cash: '10000'}),
  'tools-zakat-result-below': createResultScenario({cash: '300', debts: '900'}),
  'tools-zakat-result-large': createResultScenario({cash: '999999999999999'}),
  'tools-zakat-history': createScenario([openZakat, openZakatHistory]),
  'tools-zakat-history-empty': createScenario([openZakat, openZakatHistory], seedNewUser),
  'tools-zakat-reopened': createScenario([openZakat, openZakatHistory, pressLabel(() => '2026')]),
  'tools-mecca': createScenario([openMeccaLive]),
  'tools-mecca-buffering': createScenario([playStream('buffering')]),
  'tools-mecca-playing': createScenario([playStream('playing')]),
  'tools-mecca-error': createScenario([playStream('error')]),
  'tools-mecca-offline': createScenario([goOffline, openMeccaLive]),
};
