import {listLogRecords} from '../../domain/backup/logRecords';
import {listSessions} from '../../domain/tasbih/history';
import {areAllStoresReady, loadAllStores} from '../../store/loading';
import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';
import {getTrackerHistory} from '../tracker/getTrackerHistory';
import {BACKUP_FORMAT, BACKUP_VERSION, type Backup} from './backupFile';

/** Requires every store to be loaded. Nothing of Friends is included. */
export function buildBackup(context: AppContext): Backup {
  const {services, stores} = context;
  const {location, calculation, theme, language} = stores.settings.getData();
  const calendar = stores.prayerCalendar.getState();
  const history = getTrackerHistory(context);
  if (!location || !calendar || !history) {
    throw new Error('buildBackup requires settings.location and a loaded tracking store');
  }
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportDate: calendar.getDate(services.clock.getNow()),
    exportSlot: history.currentSlot,
    settings: {location, calculation, theme, language},
    alertSettings: stores.alertSettings.getData(),
    trackingStart: history.trackingStart,
    pauses: history.pauses,
    prayerLogs: listLogRecords(history.logsByMonth),
    savedItems: stores.savedItems.getData(),
    challengeCompletions: stores.challengeCompletions.getData(),
    lessonProgress: stores.lessonProgress.getData(),
    tasbihCounters: stores.tasbihCounters.getData().counters,
    tasbihPhrases: stores.tasbihPhrases.getData(),
    tasbihSessions: listSessions(stores.tasbihHistory.getData()),
    zakatCalculations: stores.zakatHistory.getData(),
  };
}

/** Opens the share sheet with a complete backup. Never rejects: a failure is shown to the user. */
export async function exportBackup(context: AppContext): Promise<void> {
  const {services, stores} = context;
  const {t} = stores.locale.getState();
  await loadAllStores(stores);
  if (!areAllStoresReady(stores)) {
    stores.snackbar.showSnackbar({message: t('backup.export.storageUnreadable')});
    return;
  }
  try {
    const backup = buildBackup(context);
    const fileName = `${BACKUP_FORMAT}-${backup.exportDate}.json`;
    const uri = await services.documentStore.writeCachedFile(fileName, JSON.stringify(backup));
    await services.shareSheet.shareFile({uri, mimeType: 'application/json'});
  } catch (error) {
    reportFailure(context, error, t('backup.export.failure'));
  }
}
