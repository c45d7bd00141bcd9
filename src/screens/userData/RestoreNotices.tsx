import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/ui';
import {isDeviceTransfer} from '../../domain/backup/mergeTracking';
import {getCityLabel} from '../../domain/savedLocation';
import {findOpenPause} from '../../domain/tracker/trackingPause';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import type {Backup} from '../../tasks/userData/backupFile';
import {getImportTarget} from '../../tasks/userData/importBackup';

/** States what an import does to the settings and to an open pause. */
export function RestoreNotices({backup}: {backup: Backup}): ReactElement {
  const {t, language} = useLocale();
  const context = useAppContext();
  // Read once, so that the notices do not change while the import writes to the stores.
  const [target] = useState(() => getImportTarget(context, backup));
  const {location} = backup.settings;
  const pauseNotice = isDeviceTransfer(backup.exportSlot, target) ? 'pauseContinues' : 'pauseEnds';
  return (
    <>
      {findOpenPause(backup.pauses) && (
        <Banner icon="pause-circle-outline" message={t(`backup.notices.${pauseNotice}`)} />
      )}
      {target.isOnboarding ? (
        <Banner
          tone="info"
          icon="map-marker-outline"
          message={t(`backup.notices.${location.source}`, {city: getCityLabel(location, language)})}
        />
      ) : (
        <Banner tone="info" icon="shield-check-outline" message={t('backup.notices.merge')} />
      )}
    </>
  );
}
