import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {restoreLocationAccess} from '../../tasks/userData/restoreLocationAccess';
import type {StepProps} from '../onboarding/onboardingRoutes';
import {useBackupPicker} from './useBackupPicker';

/** A backup answers every step of onboarding except the permissions. */
export function RestoreBackupButton(): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const navigation = useNavigation<StepProps<'Welcome'>['navigation']>();
  const {openPicker, isPicking, overlay} = useBackupPicker(() => {
    restoreLocationAccess(context);
    navigation.navigate('NotificationStep');
  });
  return (
    <>
      <Button
        variant="text"
        isCompact
        label={t('backup.restore.title')}
        isBusy={isPicking}
        onPress={openPicker}
      />
      {overlay}
    </>
  );
}
