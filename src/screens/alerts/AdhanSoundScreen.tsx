import type {ReactElement} from 'react';
import {Screen, ScreenHeader, Text} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {AdhanSoundPicker} from './AdhanSoundPicker';
import {AlertHero} from './AlertHero';

export function AdhanSoundScreen(): ReactElement {
  const {t} = useLocale();
  return (
    <Screen header={<ScreenHeader title={t('alerts.sound.title')} />}>
      <AlertHero mode="adhan">
        <Text variant="headline" color="onHero">
          {t('alerts.sound.headline')}
        </Text>
        <Text variant="small" color="onHeroMuted">
          {t('alerts.sound.explanation')}
        </Text>
      </AlertHero>
      <AdhanSoundPicker />
    </Screen>
  );
}
