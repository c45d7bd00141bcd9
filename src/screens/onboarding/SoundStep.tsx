import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {AdhanSoundPicker} from '../alerts/AdhanSoundPicker';
import {Minaret} from '../alerts/Minaret';
import type {StepProps} from './onboardingRoutes';
import {StepIllustration} from './StepIllustration';
import {StepScreen} from './StepScreen';

export function SoundStep({navigation}: StepProps<'SoundStep'>): ReactElement {
  const {t} = useLocale();
  return (
    <StepScreen
      step="sound"
      illustration={
        <StepIllustration gradient="sunset">
          <View style={styles.artwork}>
            <Minaret isLit waveCount={3} />
          </View>
        </StepIllustration>
      }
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

const styles = StyleSheet.create({
  artwork: {width: '70%', height: '90%', marginTop: 'auto'},
});
