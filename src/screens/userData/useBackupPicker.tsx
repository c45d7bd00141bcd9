import {useState, type ReactElement} from 'react';
import {useAppContext} from '../../hooks/useAppContext';
import {pickBackup, type BackupPickResult} from '../../tasks/userData/pickBackup';
import {RefusalDialog} from './RefusalDialog';
import {RestoreSheet} from './RestoreSheet';

interface BackupPicker {
  /** Does nothing while `isPicking`. */
  openPicker: () => void;
  isPicking: boolean;
  /** The picked file's contents or the reason for its refusal, for the caller to render. */
  overlay: ReactElement | null;
}

export function useBackupPicker(onRestored?: () => void): BackupPicker {
  const context = useAppContext();
  const [isPicking, setIsPicking] = useState(false);
  const [result, setResult] = useState<BackupPickResult | null>(null);
  const closeOverlay = (): void => setResult(null);

  function openPicker(): void {
    if (!isPicking) {
      setIsPicking(true);
      void pickBackup(context)
        .then(setResult)
        .finally(() => setIsPicking(false));
    }
  }

  const overlay =
    result?.status === 'valid' ? (
      <RestoreSheet backup={result.backup} onRestored={onRestored} onClose={closeOverlay} />
    ) : (
      result && <RefusalDialog refusal={result} onClose={closeOverlay} />
    );
  return {openPicker, isPicking, overlay};
}
