import {combineSubscriptions, type Unsubscribe} from '../../services/subscription';
import {subscribeToInputs} from '../../store/derivedStore';
import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';
import {subscribeToForeground, subscribeToScheduleChanges} from '../triggers';
import {syncWidgets} from './syncWidgets';

/** Keeps the sync out of the frame that answers a tap, and merges a run of taps into one write. */
const SYNC_DELAY_MS = 300;

/** Syncs the widgets on open, at midnight, and after each log or change of settings. */
export function startWidgetSync(context: AppContext): Unsubscribe {
  const {stores} = context;
  const {device, locale, prayerLogs, settings} = stores;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runPendingSync(): void {
    clearTimeout(timer);
    timer = undefined;
    // Unloading the stores also counts as a change, and a sync would load them again.
    if (settings.getState().status === 'ready') {
      syncWidgets(context).catch((error: unknown) =>
        reportFailure(context, error, locale.getState().t('widgets.syncFailure')),
      );
    }
  }

  // The system suspends timers in the background, which is when the widgets become visible.
  function flushIfInactive(): void {
    if (timer !== undefined && !device.getState().isActive) {
      runPendingSync();
    }
  }

  function scheduleSync(): void {
    clearTimeout(timer);
    timer = setTimeout(runPendingSync, SYNC_DELAY_MS);
    flushIfInactive();
  }

  scheduleSync();
  return combineSubscriptions([
    subscribeToForeground(stores, scheduleSync),
    subscribeToScheduleChanges(stores, scheduleSync),
    subscribeToInputs([prayerLogs], () => [prayerLogs.getState().logsByMonth], scheduleSync),
    device.subscribe(flushIfInactive),
    () => clearTimeout(timer),
  ]);
}
