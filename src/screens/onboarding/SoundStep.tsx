import type {ReactElement} from 'react';
import {Button, StarEmblem} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {AdhanSoundPicker} from '../alerts/AdhanSoundPicker';
import type {StepProps} from './onboardingRoutes';
import {StepScreen} from './StepScreen';

export function SoundStep({navigation}: StepProps<'SoundStep'>): ReactElement {
  const {t} = useLocale();
  return (
    <StepScreen
      step="sound"
      illustration={<StarEmblem icon="mosque" size={112} />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('NotificationStep')}
        />
      }>
      <AdhanSoundPicker />
    </StepScreen>
  );
}
