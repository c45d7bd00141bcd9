import {eraseAllStores} from '../../store/loading';
import {syncNotifications} from '../alerts/syncNotifications';
import type {AppContext} from '../appContext';
import {deleteLocalIdentity, leaveCommunity} from '../community/leaveCommunity';
import {syncWidgets} from '../widgets/syncWidgets';

type DeletionStepName = 'audio' | 'keychain' | 'storage' | 'files' | 'alerts' | 'widgets';

interface DeletionStep {
  name: DeletionStepName;
  run: (context: AppContext) => void | Promise<void>;
}

export type DeletionResult =
  | {status: 'deleted'}
  | {status: 'profileUnconfirmed'}
  | {status: 'incomplete'; failedSteps: DeletionStepName[]};

function stopAudio({services}: AppContext): void {
  services.audioStream.stop();
  services.soundPlayer.stopSound();
}

/**
 * `deleteLocalIdentity` writes a document, so it runs before `storage`. Alerts and widgets are
 * derived from the stored settings, so they run after it.
 */
const DELETION_STEPS: DeletionStep[] = [
  {name: 'audio', run: stopAudio},
  {name: 'keychain', run: deleteLocalIdentity},
  {name: 'storage', run: ({stores}) => eraseAllStores(stores)},
  {name: 'files', run: ({services}) => services.documentStore.clearCachedFiles()},
  {name: 'alerts', run: syncNotifications},
  {name: 'widgets', run: syncWidgets},
];

/** Sends no request. Never rejects: every step runs, and the result names those that failed. */
export async function deleteLocalData(context: AppContext): Promise<DeletionResult> {
  // The Undo action of a snackbar would write its record back.
  context.stores.snackbar.dismissSnackbar();
  const failedSteps: DeletionStepName[] = [];
  for (const {name, run} of DELETION_STEPS) {
    try {
      await run(context);
    } catch (error) {
      context.services.errorLog.recordError(error);
      failedSteps.push(name);
    }
  }
  return failedSteps.length === 0 ? {status: 'deleted'} : {status: 'incomplete', failedSteps};
}

/** Deletes nothing from the phone until the remote profile, if any, is gone. Never rejects. */
export async function deleteAllData(context: AppContext): Promise<DeletionResult> {
  const outcome = await leaveCommunity(context).catch(context.services.errorLog.recordError);
  return outcome === 'deleted' ? deleteLocalData(context) : {status: 'profileUnconfirmed'};
}
