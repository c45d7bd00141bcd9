import {combineSubscriptions, type Unsubscribe} from '../../services/subscription';
import {subscribeToInputs} from '../../store/derivedStore';
import type {AppContext} from '../appContext';
import {subscribeToForeground} from '../triggers';
import {syncAutomatically, syncCommunity, syncInBackground} from './syncCommunity';

const POLL_INTERVAL_MS = 60_000;

function startTriggers(context: AppContext): Unsubscribe {
  const {appLifecycle, backgroundFetch, errorLog, networkMonitor, pushGateway} = context.services;

  function syncInForeground(): void {
    if (appLifecycle.isActive() && networkMonitor.isOnline()) {
      void syncAutomatically(context);
    }
  }

  syncInForeground();
  backgroundFetch.start(() => syncInBackground(context)).catch(errorLog.recordError);
  const pollTimer = setInterval(syncInForeground, POLL_INTERVAL_MS);
  return combineSubscriptions([
    subscribeToForeground(context.stores, syncInForeground),
    networkMonitor.subscribe(syncInForeground),
    // Never skipped: the server chooses when to push, so a missing fetch would reveal a prayer time.
    pushGateway.onMessage(() => void syncCommunity(context)),
    () => clearInterval(pollTimer),
  ]);
}

/** Keeps the lists current for as long as the user is a member. */
export function startCommunitySync(context: AppContext): Unsubscribe {
  const {community} = context.stores;
  const isMember = (): boolean => community.getData().membership !== null;
  let stopTriggers: Unsubscribe | undefined;

  function updateTriggers(): void {
    stopTriggers?.();
    stopTriggers = isMember() ? startTriggers(context) : undefined;
  }

  updateTriggers();
  const unsubscribe = subscribeToInputs([community], isMember, updateTriggers);
  return () => {
    unsubscribe();
    stopTriggers?.();
  };
}
