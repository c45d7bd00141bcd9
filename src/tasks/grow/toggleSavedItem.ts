import type {SavedItem} from '../../domain/grow/savedItems';
import type {Stores} from '../../store';
import type {AppContext} from '../appContext';

function upsertSavedItem({savedItems}: Stores, item: SavedItem): void {
  savedItems.updateData(items => [...items.filter(({id}) => id !== item.id), item]);
}

/** Saves the entry, or removes it and offers Undo. */
export function toggleSavedItem({services, stores}: AppContext, contentId: number): void {
  const savedItem = stores.savedItems.getData().find(({id}) => id === contentId);
  services.haptics.playPulse('light');
  if (!savedItem) {
    upsertSavedItem(stores, {id: contentId, savedAt: services.clock.getNow().getTime()});
    return;
  }
  const {t} = stores.locale.getState();
  stores.savedItems.updateData(items => items.filter(item => item !== savedItem));
  stores.snackbar.showSnackbar({
    message: t('grow.saved.removed'),
    action: {label: t('common.undo'), onPress: () => upsertSavedItem(stores, savedItem)},
  });
}
