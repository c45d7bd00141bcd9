import type {AppContext} from './appContext';

/** Records `error` and tells the user, with `message` or else a general sentence. */
export function reportFailure(
  {services, stores}: AppContext,
  error: unknown,
  message?: string,
): void {
  services.errorLog.recordError(error);
  stores.snackbar.showSnackbar({message: message ?? stores.locale.getState().t('common.failure')});
}
