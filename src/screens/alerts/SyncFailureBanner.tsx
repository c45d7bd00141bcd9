import type {ReactElement} from 'react';
import {Banner} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {refreshNotifications} from '../../tasks/alerts/syncNotifications';

export function SyncFailureBanner(): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  return (
    <Banner
      tone="error"
      icon="bell-alert-outline"
      message={t('alerts.banner.syncFailure')}
      action={{label: t('common.retry'), onPress: () => void refreshNotifications(context)}}
    />
  );
}
