import type {AppContext} from '../appContext';

/** Confirms the deletion of a history entry and offers to restore it. */
export function showUndoSnackbar({stores}: AppContext, restoreEntry: () => void): void {
  const {t} = stores.locale.getState();
  stores.snackbar.showSnackbar({
    message: t('tools.deleted'),
    action: {label: t('common.undo'), onPress: restoreEntry},
  });
}
