import uuid from 'react-native-uuid';
import {calculateZakat} from '../../domain/zakat/calculateZakat';
import type {ZakatCalculation, ZakatFigures} from '../../domain/zakat/figures';
import type {AppContext} from '../appContext';
import {showUndoSnackbar} from '../showUndoSnackbar';

/** Returns false if the history is not loaded. */
export function saveCalculation({services, stores}: AppContext, figures: ZakatFigures): boolean {
  const calculation = {
    ...figures,
    id: uuid.v4(),
    due: calculateZakat(figures).due,
    createdAt: services.clock.getNow().getTime(),
  };
  const isSaved = stores.zakatHistory.updateData(history => [calculation, ...history]);
  if (!isSaved) {
    stores.snackbar.showSnackbar({message: stores.locale.getState().t('zakat.result.saveFailure')});
  }
  return isSaved;
}

export function deleteCalculation(context: AppContext, calculation: ZakatCalculation): void {
  const {t} = context.stores.locale.getState();
  const {updateData} = context.stores.zakatHistory;
  updateData(history => history.filter(({id}) => id !== calculation.id));
  showUndoSnackbar(context, t('tools.deleted'), () =>
    updateData(history => [calculation, ...history]),
  );
}
