import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListSection, SegmentedControl, Text} from '../../components/ui';
import {LANGUAGES} from '../../domain/language';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useSettings} from '../../hooks/useSettings';
import {THEME_PREFERENCES} from '../../store/settingsStore';
import {SPACING} from '../../theme';

const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export function AppearanceSection(): ReactElement {
  const {t} = useLocale();
  const {changeSettings} = useAppContext().stores.settings;
  const settings = useSettings();
  return (
    <ListSection title={t('settings.appearance')}>
      <View style={styles.row}>
        <Text font="medium">{t('settings.theme')}</Text>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map(value => ({value, label: t(`settings.themes.${value}`)}))}
          value={settings.theme}
          onChange={theme => changeSettings({theme})}
        />
      </View>
      <View style={styles.row}>
        <Text font="medium">{t('settings.language')}</Text>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_PREFERENCES.map(value => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={settings.language ?? 'system'}
          onChange={value => changeSettings({language: value === 'system' ? null : value})}
        />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACING.sm, paddingVertical: SPACING.md},
});
