import type {ReactElement, ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {StorageGate} from '../../components/StorageGate';
import {IconButton, ListSection, LoadingState, RadioRow, SwitchRow} from '../../components/ui';
import {
  ADHAN_SOUNDS,
  canUseFajrAdhan,
  resolveAdhanSound,
  type SoundName,
} from '../../domain/alerts/sounds';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {useAlertSettings} from './useAlertSettings';
import {useAvailableSounds} from './useAvailableSounds';
import {useSoundPreview, type SoundPreview} from './useSoundPreview';

/** Offers the sounds in this build, each with a preview. A choice is saved at once. */
export function AdhanSoundPicker(): ReactElement {
  const {t} = useLocale();
  const {stores} = useAppContext();
  const [{adhanSound, usesFajrAdhan}, changeSettings] = useAlertSettings();
  const availableSounds = useAvailableSounds();
  const preview = useSoundPreview();
  if (!availableSounds) {
    return <LoadingState />;
  }
  return (
    <StorageGate requiredStores={[stores.alertSettings]}>
      <View role="radiogroup" aria-label={t('alerts.sound.title')}>
        <ListSection footnote={Platform.OS === 'ios' ? t('alerts.sound.iosNote') : undefined}>
          {ADHAN_SOUNDS.filter(name => availableSounds.includes(name)).map(name => (
            <PreviewableRow key={name} name={name} preview={preview}>
              <RadioRow
                title={t(`alerts.sounds.${name}.name`)}
                subtitle={t(`alerts.sounds.${name}.description`)}
                isSelected={name === resolveAdhanSound(adhanSound, availableSounds)}
                onPress={() => changeSettings({adhanSound: name})}
              />
            </PreviewableRow>
          ))}
        </ListSection>
      </View>
      {canUseFajrAdhan(adhanSound, availableSounds) && (
        <ListSection>
          <PreviewableRow name="fajr" preview={preview}>
            <SwitchRow
              title={t('alerts.sounds.fajr.name')}
              subtitle={t('alerts.sounds.fajr.description')}
              isOn={usesFajrAdhan}
              onChange={isOn => changeSettings({usesFajrAdhan: isOn})}
            />
          </PreviewableRow>
        </ListSection>
      )}
    </StorageGate>
  );
}

interface PreviewableRowProps {
  name: SoundName;
  preview: SoundPreview;
  children: ReactNode;
}

function PreviewableRow({name, preview, children}: PreviewableRowProps): ReactElement {
  const {t} = useLocale();
  const isPlaying = preview.playingSound === name;
  const action = isPlaying ? 'stop' : 'play';
  return (
    <View style={styles.row}>
      <IconButton
        icon={action}
        variant={isPlaying ? 'accent' : 'tonal'}
        label={t(`alerts.sound.${action}`, {sound: t(`alerts.sounds.${name}.name`)})}
        onPress={() => preview.togglePreview(name)}
      />
      <View style={styles.choice}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  choice: {flex: 1},
});
