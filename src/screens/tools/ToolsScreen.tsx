import type {ReactElement} from 'react';
import {Screen, TabHeader} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {QiblaCard} from './qibla/QiblaCard';

export function ToolsScreen(): ReactElement {
  const {t} = useLocale();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Tools')} subtitle={t('tools.subtitle')} />}>
      <QiblaCard />
    </Screen>
  );
}
