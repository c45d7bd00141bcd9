import type {AppContext} from '../appContext';
import {syncInBackground} from './syncCommunity';

export function registerInboxFetch(context: AppContext): void {
  context.services.backgroundFetch.registerHeadlessTask(() => syncInBackground(context));
}
