import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';

/**
 * Prompts for the permission that a restored GPS location needs to follow the phone. The position
 * is left to `startLocationSync`: saved during onboarding, it could replace the restored method.
 */
export function restoreLocationAccess(context: AppContext): void {
  if (context.stores.settings.getData().location?.source === 'gps') {
    context.services.locationProvider
      .readPosition({canPrompt: true})
      .catch(error => reportFailure(context, error));
  }
}
