import {useState, type ReactElement} from 'react';
import {Button} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {requestAlertPermission} from '../../tasks/alerts/requestAlertPermission';
import {completeOnboarding} from '../../tasks/completeOnboarding';
import {reportFailure} from '../../tasks/reportFailure';
import {AlertPreview} from './AlertPreview';
import {StepIllustration} from './StepIllustration';
import {StepScreen} from './StepScreen';

export function NotificationStep(): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const [isPrompting, setIsPrompting] = useState(false);

  function requestPermission(): void {
    setIsPrompting(true);
    requestAlertPermission(context)
      .catch(error => reportFailure(context, error))
      .finally(() => completeOnboarding(context));
  }

  return (
    <StepScreen
      step="notifications"
      illustration={
        <StepIllustration gradient="dawn">
          <AlertPreview />
        </StepIllustration>
      }
      footer={
        <>
          <Button
            icon="bell-outline"
            label={t('onboarding.notifications.allow')}
            isBusy={isPrompting}
            onPress={requestPermission}
          />
          <Button
            variant="text"
            label={t('onboarding.notifications.skip')}
            onPress={() => completeOnboarding(context)}
          />
        </>
      }
    />
  );
}
