import {useState, type ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {ListRow, ListSection} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {exportBackup} from '../../tasks/userData/exportBackup';
import {useColors} from '../../theme';
import {useOpenDeletionDialog} from './DeletionDialogHost';
import {useBackupPicker} from './useBackupPicker';

export function UserDataSection(): ReactElement {
  const {t} = useLocale();
  const colors = useColors();
  const context = useAppContext();
  const openDeletionDialog = useOpenDeletionDialog();
  const {openPicker, isPicking, overlay} = useBackupPicker();
  const [isExporting, setIsExporting] = useState(false);
  const spinner = (
    <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />
  );

  function startExport(): void {
    if (!isExporting) {
      setIsExporting(true);
      void exportBackup(context).finally(() => setIsExporting(false));
    }
  }

  return (
    <>
      <ListSection title={t('backup.title')} footnote={t('backup.footnote')}>
        <ListRow
          icon="tray-arrow-up"
          title={t('backup.export.title')}
          subtitle={t('backup.export.summary')}
          trailing={isExporting ? spinner : undefined}
          onPress={startExport}
        />
        <ListRow
          icon="backup-restore"
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.summary')}
          trailing={isPicking ? spinner : undefined}
          onPress={openPicker}
        />
        <ListRow
          isDestructive
          icon="delete-outline"
          title={t('backup.deletion.title')}
          onPress={openDeletionDialog}
        />
      </ListSection>
      {overlay}
    </>
  );
}
