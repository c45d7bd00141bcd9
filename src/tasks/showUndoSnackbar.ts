import type {AppContext} from './appContext';

export function showUndoSnackbar({stores}: AppContext, message: string, onUndo: () => void): void {
  const {t} = stores.locale.getState();
  stores.snackbar.showSnackbar({message, action: {label: t('common.undo'), onPress: onUndo}});
}
