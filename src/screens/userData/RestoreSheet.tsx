import {useState, type ReactElement} from 'react';
import {Banner, Button, Sheet} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {reportFailure} from '../../tasks/reportFailure';
import type {Backup} from '../../tasks/userData/backupFile';
import {importBackup, type ImportFailure} from '../../tasks/userData/importBackup';
import {BackupContents} from './BackupContents';
import {RestoreNotices} from './RestoreNotices';

interface RestoreSheetProps {
  backup: Backup;
  onRestored?: () => void;
  onClose: () => void;
}

export function RestoreSheet({backup, onRestored, onClose}: RestoreSheetProps): ReactElement {
  const {t, formatDate} = useLocale();
  const context = useAppContext();
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<ImportFailure | null>(null);

  async function runImport(): Promise<void> {
    const {snackbar, locale} = context.stores;
    const outcome = await importBackup(context, backup);
    if (outcome === 'storageUnreadable' || outcome === 'unsaved') {
      setFailure(outcome);
      return;
    }
    // The import can change the language, so `t` of this render is outdated.
    snackbar.showSnackbar({message: locale.getState().t(`backup.restore.${outcome}`)});
    onClose();
    onRestored?.();
  }

  function startImport(): void {
    setIsImporting(true);
    runImport()
      .catch(error => reportFailure(context, error))
      .finally(() => setIsImporting(false));
  }

  return (
    <Sheet
      title={t('backup.restore.sheetTitle')}
      subtitle={t('backup.restore.exportDate', {
        date: formatDate(backup.exportDate, 'dayMonthYear'),
      })}
      onClose={onClose}
      footer={
        <Button
          icon="backup-restore"
          label={t(failure ? 'backup.restore.retry' : 'backup.restore.confirm')}
          isBusy={isImporting}
          onPress={startImport}
        />
      }>
      {failure ? (
        <Banner
          tone="error"
          icon="database-alert-outline"
          title={t('backup.restore.failureTitle')}
          message={t(`backup.restore.${failure}`)}
        />
      ) : (
        <BackupContents records={backup}>
          <RestoreNotices backup={backup} />
        </BackupContents>
      )}
    </Sheet>
  );
}
