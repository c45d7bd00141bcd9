import uuid from 'react-native-uuid';
import {getCounter} from '../../domain/tasbih/counter';
import {addSession, removeSession, type TasbihSession} from '../../domain/tasbih/history';
import type {TasbihPhrase} from '../../domain/tasbih/phrase';
import type {AppContext} from '../appContext';
import {showUndoSnackbar} from '../showUndoSnackbar';
import {changeCounter} from './tasbihCounter';

/**
 * Moves the count of `phrase` into the history, so that no tap is totalled twice. Resolves with
 * false, and keeps the count, if the history is unreadable.
 */
export async function saveCount(context: AppContext, phrase: TasbihPhrase): Promise<boolean> {
  const {services, stores} = context;
  await stores.tasbihHistory.load();
  const {count, target} = getCounter(stores.tasbihCounters.getData(), phrase.id);
  if (count === 0) {
    return true;
  }
  const savedAt = services.clock.getNow().getTime();
  const session = {id: uuid.v4(), phrase: phrase.name, count, target, savedAt};
  const isSaved = stores.tasbihHistory.updateData(history => addSession(history, session));
  if (isSaved) {
    changeCounter(context, {id: phrase.id, count: 0});
  }
  const {t} = stores.locale.getState();
  stores.snackbar.showSnackbar({
    message: isSaved ? t('tasbih.saved', {value: count}) : t('tasbih.saveFailure'),
  });
  return isSaved;
}

export function deleteSession(context: AppContext, session: TasbihSession): void {
  const {t} = context.stores.locale.getState();
  const {updateData} = context.stores.tasbihHistory;
  updateData(history => removeSession(history, session));
  showUndoSnackbar(context, t('tools.deleted'), () =>
    updateData(history => addSession(history, session)),
  );
}
