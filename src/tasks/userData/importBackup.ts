import {shallow} from 'zustand/vanilla/shallow';
import {mergeLogRecords} from '../../domain/backup/logRecords';
import {mergeById} from '../../domain/backup/mergeById';
import {mergeSessions} from '../../domain/backup/mergeSessions';
import {
  mergePauses,
  mergeTrackingStart,
  type ImportTarget,
} from '../../domain/backup/mergeTracking';
import {createPrayerCalendar} from '../../domain/prayerCalendar';
import {getCurrentSlot} from '../../domain/prayerTimeline';
import {getNextCelebration} from '../../domain/tracker/celebration';
import {calculateStreaks} from '../../domain/tracker/streaks';
import type {Stores} from '../../store';
import {areAllStoresReady, listLoadableStores, loadAllStores} from '../../store/loading';
import type {AppContext} from '../appContext';
import {getTrackerHistory} from '../tracker/getTrackerHistory';
import type {Backup} from './backupFile';

/** After `unsaved` the merged data is in memory and its write stays queued. */
export type ImportFailure = 'storageUnreadable' | 'unsaved';
type ImportSuccess = 'imported' | 'unchanged';

/** Returns `data` itself if `changes` alters nothing, so that its document is not rewritten. */
function applyChanges<Data extends object>(data: Data, changes: Partial<Data>): Data {
  const nextData = {...data, ...changes};
  return shallow(data, nextData) ? data : nextData;
}

export function getImportTarget({services, stores}: AppContext, backup: Backup): ImportTarget {
  const {getNow, getTimeZone, getUtcOffsetMin} = services.clock;
  const {location, calculation} = backup.settings;
  const calendar =
    stores.prayerCalendar.getState() ??
    createPrayerCalendar(location, calculation, {timeZone: getTimeZone(), getUtcOffsetMin});
  return {
    currentSlot: getCurrentSlot(calendar, getNow()),
    isOnboarding: !stores.settings.getData().onboarded,
  };
}

function mergeGrowRecords(stores: Stores, backup: Backup): void {
  stores.savedItems.updateData(items => mergeById(items, backup.savedItems));
  stores.challengeCompletions.updateData(items => mergeById(items, backup.challengeCompletions));
  stores.lessonProgress.updateData(progress =>
    applyChanges(progress, {
      unlocked: mergeById(progress.unlocked, backup.lessonProgress.unlocked),
      finished: mergeById(progress.finished, backup.lessonProgress.finished),
    }),
  );
}

function mergeToolRecords(stores: Stores, backup: Backup): void {
  stores.tasbihCounters.updateData(state =>
    applyChanges(state, {counters: mergeById(state.counters, backup.tasbihCounters)}),
  );
  stores.tasbihPhrases.updateData(phrases => mergeById(phrases, backup.tasbihPhrases));
  stores.tasbihHistory.updateData(history => mergeSessions(history, backup.tasbihSessions));
  stores.zakatHistory.updateData(history => mergeById(history, backup.zakatCalculations));
}

function mergeTrackerRecords(stores: Stores, backup: Backup, target: ImportTarget): void {
  const {logsByMonth} = stores.prayerLogs.getState();
  for (const [month, logs] of Object.entries(mergeLogRecords(logsByMonth, backup.prayerLogs))) {
    stores.prayerLogs.updateMonth(month, () => logs);
  }
  stores.tracking.updateData(tracking =>
    applyChanges(tracking, {
      trackingStart: mergeTrackingStart(tracking.trackingStart, backup.trackingStart),
      pauses: mergePauses(tracking.pauses, backup, target),
    }),
  );
}

/** A milestone that the merged streak reaches was not earned by a prayer logged just now. */
function dismissImportedMilestone(context: AppContext): void {
  const history = getTrackerHistory(context);
  if (!history) {
    return;
  }
  context.stores.celebration.updateData(latest => {
    const next = getNextCelebration(latest, calculateStreaks(history), history.currentSlot.date);
    return next && next !== latest ? {...next, isDismissed: true} : latest;
  });
}

/**
 * Returns true if anything changed. It is synchronous, so no screen renders a partial merge and
 * all documents reach storage in one write.
 */
function mergeBackup(context: AppContext, backup: Backup): boolean {
  const {stores} = context;
  const listStates = (): object[] => listLoadableStores(stores).map(store => store.getState());
  const initialStates = listStates();
  const target = getImportTarget(context, backup);
  if (target.isOnboarding) {
    stores.settings.changeSettings(backup.settings);
    stores.alertSettings.updateData(() => backup.alertSettings);
  }
  mergeGrowRecords(stores, backup);
  mergeToolRecords(stores, backup);
  mergeTrackerRecords(stores, backup, target);
  const hasChanged = !shallow(initialStates, listStates());
  if (hasChanged) {
    dismissImportedMilestone(context);
  }
  return hasChanged;
}

/** Adds what the phone lacks. During onboarding it also takes the settings, but not `onboarded`. */
export async function importBackup(
  context: AppContext,
  backup: Backup,
): Promise<ImportSuccess | ImportFailure> {
  const {stores} = context;
  await loadAllStores(stores);
  if (!areAllStoresReady(stores)) {
    return 'storageUnreadable';
  }
  const hadUnsavedChanges = stores.persistence.getState().hasUnsavedChanges;
  const hasChanged = mergeBackup(context, backup);
  await stores.persistence.flushWrites();
  if (stores.persistence.getState().hasUnsavedChanges) {
    return 'unsaved';
  }
  return hasChanged || hadUnsavedChanges ? 'imported' : 'unchanged';
}
