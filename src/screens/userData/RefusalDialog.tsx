import type {ReactElement} from 'react';
import {Dialog, StarEmblem} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {MAX_BACKUP_MB, type BackupPickResult} from '../../tasks/userData/pickBackup';

interface RefusalDialogProps {
  refusal: Exclude<BackupPickResult, {status: 'valid'}>;
  onClose: () => void;
}

export function RefusalDialog({refusal, onClose}: RefusalDialogProps): ReactElement {
  const {t} = useLocale();
  const cause = t(`backup.refusals.${refusal.status}.message`, {
    maxSizeMb: MAX_BACKUP_MB,
    path: refusal.status === 'invalidValue' ? refusal.path : '',
  });
  return (
    <Dialog
      illustration={<StarEmblem icon="file-alert-outline" size={96} />}
      title={t(`backup.refusals.${refusal.status}.title`)}
      message={`${cause} ${t('backup.restore.nothingChanged')}`}
      closeLabel={t('common.close')}
      onClose={onClose}
    />
  );
}
