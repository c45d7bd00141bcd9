import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen, TabHeader} from '../../components/ui';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {MeccaLiveCard} from './meccaLive/MeccaLiveCard';
import {QiblaCard} from './qibla/QiblaCard';
import {TasbihCard} from './tasbih/TasbihCard';
import {ZakatCard} from './zakat/ZakatCard';

export function ToolsScreen(): ReactElement {
  const {t} = useLocale();
  const isLargeText = useIsLargeText();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Tools')} subtitle={t('tools.subtitle')} />}>
      <QiblaCard />
      <View style={[styles.pair, !isLargeText && styles.row]}>
        <TasbihCard />
        <ZakatCard />
      </View>
      <MeccaLiveCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: {gap: SPACING.md},
  row: {flexDirection: 'row'},
});
