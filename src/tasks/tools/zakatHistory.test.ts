import {buildZakatFigures} from '../../../dev/scenarios/toolSeeds';
import {createTestContext, loadContext} from '../../../dev/testing/testContext';
import {deleteCalculation, saveCalculation} from './zakatHistory';

const FIGURES = buildZakatFigures({cash: '10000'});

let context;

const getCalculations = () => context.stores.zakatHistory.getData();
const getSnackbar = () => context.stores.snackbar.getState().snackbar;

beforeEach(async () => {
  context = await createTestContext();
  saveCalculation(context, FIGURES);
  await context.stores.persistence.flushWrites();
});

test('a saved calculation survives a restart', async () => {
  context = await loadContext(context.services);
  expect(getCalculations()).toMatchObject([{...FIGURES, due: '250.00'}]);
});

test('saving is refused with a message while the history is unreadable', async () => {
  context.services.keyValueStorage.failReads(key => key === 'zakatHistory');
  context = await loadContext(context.services);
  const {t} = context.stores.locale.getState();
  expect(saveCalculation(context, FIGURES)).toBe(false);
  expect(getSnackbar().message).toBe(t('zakat.result.saveFailure'));
});

test('deleting a calculation keeps the others', () => {
  saveCalculation(context, FIGURES);
  const [calculation, ...otherCalculations] = getCalculations();
  deleteCalculation(context, calculation);
  expect(getCalculations()).toEqual(otherCalculations);
});

test('Undo restores a deleted calculation', () => {
  const [calculation] = getCalculations();
  deleteCalculation(context, calculation);
  getSnackbar().action.onPress();
  expect(getCalculations()).toEqual([calculation]);
});
