import type {ReactElement} from 'react';
import {Button, ListRow, ListSection} from '../../components/ui';
import {ASR_SCHOOLS} from '../../domain/prayerTimes';
import {useLocale} from '../../hooks/useLocale';
import {useSettings} from '../../hooks/useSettings';
import {AsrSchoolRow} from '../settings/AsrSchoolRow';
import type {StepProps} from './onboardingRoutes';
import {StepScreen} from './StepScreen';
import {TimesPreview} from './TimesPreview';

export function CalculationStep({navigation}: StepProps<'CalculationStep'>): ReactElement {
  const {t} = useLocale();
  const {method} = useSettings().calculation;
  return (
    <StepScreen
      step="calculation"
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('SoundStep')} />
      }>
      <TimesPreview />
      <ListSection>
        <ListRow
          icon="sun-angle-outline"
          title={t('settings.method.title')}
          subtitle={t(`settings.method.names.${method}`)}
          onPress={() => navigation.navigate('Method')}
        />
      </ListSection>
      <ListSection title={t('settings.asr.title')}>
        {ASR_SCHOOLS.map(asrSchool => (
          <AsrSchoolRow key={asrSchool} asrSchool={asrSchool} />
        ))}
      </ListSection>
    </StepScreen>
  );
}
