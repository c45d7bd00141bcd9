import {combineSubscriptions, type Unsubscribe} from '../services/subscription';
import {registerAlertHandlers} from './alerts/registerAlertHandlers';
import {startNotificationSync} from './alerts/startNotificationSync';
import type {AppContext} from './appContext';
import {registerInboxFetch} from './community/registerInboxFetch';
import {startCommunitySync} from './community/startCommunitySync';
import {startLessonSync} from './grow/startLessonSync';
import {startLocationSync} from './location/startLocationSync';
import {startWidgetSync} from './widgets/startWidgetSync';

/** Registers the handlers that the system calls with no UI mounted. Call once, from the entry point. */
export function registerBackgroundHandlers(context: AppContext): void {
  registerAlertHandlers(context);
  registerInboxFetch(context);
}

/** Starts the tasks that run while an onboarded user has the app open. */
export function startSyncTasks(context: AppContext): Unsubscribe {
  return combineSubscriptions([
    startLocationSync(context),
    startNotificationSync(context),
    startWidgetSync(context),
    startCommunitySync(context),
    startLessonSync(context),
  ]);
}
