import type {ReactElement} from 'react';
import {Banner, Button} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {useDeviceLocation} from '../location/useDeviceLocation';
import {LocationArtwork} from './LocationArtwork';
import type {StepProps} from './onboardingRoutes';
import {StepIllustration} from './StepIllustration';
import {StepScreen} from './StepScreen';

export function LocationStep({navigation}: StepProps<'LocationStep'>): ReactElement {
  const {t} = useLocale();
  const {requestLocation, isLocating} = useDeviceLocation({
    onSaved: () => {
      if (navigation.isFocused()) {
        navigation.navigate('CalculationStep');
      }
    },
    onFailure: failure => {
      if (navigation.isFocused()) {
        navigation.navigate('ManualLocationStep', {failure});
      }
    },
  });

  return (
    <StepScreen
      step="location"
      illustration={
        <StepIllustration gradient="day">
          <LocationArtwork />
        </StepIllustration>
      }
      footer={
        <>
          <Button
            icon="crosshairs-gps"
            label={t(isLocating ? 'location.locating' : 'location.useDevice')}
            isBusy={isLocating}
            onPress={requestLocation}
          />
          <Button
            variant="text"
            label={t('location.chooseCity')}
            onPress={() => navigation.navigate('ManualLocationStep')}
          />
        </>
      }>
      <Banner tone="info" icon="shield-lock-outline" message={t('onboarding.location.privacy')} />
    </StepScreen>
  );
}
