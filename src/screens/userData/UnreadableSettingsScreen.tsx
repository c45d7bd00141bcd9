import type {ReactElement} from 'react';
import {StorageFailureState} from '../../components/StorageGate';
import {ListRow, ListSection, Screen} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {useOpenDeletionDialog} from './DeletionDialogHost';

/** Settings cannot open without its document, so deletion is offered here as well. */
export function UnreadableSettingsScreen(): ReactElement {
  const {t} = useLocale();
  const openDeletionDialog = useOpenDeletionDialog();
  return (
    <Screen>
      <StorageFailureState />
      <ListSection title={t('backup.recovery.title')}>
        <ListRow
          isDestructive
          icon="delete-outline"
          title={t('backup.deletion.title')}
          subtitle={t('backup.recovery.summary')}
          onPress={openDeletionDialog}
        />
      </ListSection>
    </Screen>
  );
}
