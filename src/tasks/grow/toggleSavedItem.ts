import type {SavedItem} from '../../domain/grow/savedItems';
import type {Stores} from '../../store';
import type {AppContext} from '../appContext';
import {showUndoSnackbar} from '../showUndoSnackbar';

function upsertSavedItem({savedItems}: Stores, item: SavedItem): void {
  savedItems.updateData(items => [...items.filter(({id}) => id !== item.id), item]);
}

/** Saves the entry, or removes it and offers Undo. */
export function toggleSavedItem(context: AppContext, contentId: number): void {
  const {services, stores} = context;
  const savedItem = stores.savedItems.getData().find(({id}) => id === contentId);
  services.haptics.playPulse('light');
  if (!savedItem) {
    upsertSavedItem(stores, {id: contentId, savedAt: services.clock.getNow().getTime()});
    return;
  }
  const {t} = stores.locale.getState();
  stores.savedItems.updateData(items => items.filter(item => item !== savedItem));
  showUndoSnackbar(context, t('grow.saved.removed'), () => upsertSavedItem(stores, savedItem));
}
