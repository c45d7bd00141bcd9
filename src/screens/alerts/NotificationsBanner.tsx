import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Banner} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {fixAlertPermission} from '../../tasks/alerts/fixAlertPermission';
import {SyncFailureBanner} from './SyncFailureBanner';
import {useAlertSettings} from './useAlertSettings';

/** Shows the most serious obstacle to alerts, if there is one. */
export function NotificationsBanner(): ReactElement | null {
  const {t} = useLocale();
  const context = useAppContext();
  const {permissions, hasSyncFailed} = useStore(context.stores.alertStatus);
  const [{prayers}] = useAlertSettings();
  const [isExactAlarmNoticeDismissed, setIsExactAlarmNoticeDismissed] = useState(false);
  const hasAlerts = Object.values(prayers).some(({mode}) => mode !== 'off');

  if (permissions && permissions.notifications !== 'granted') {
    return (
      <Banner
        icon="bell-off-outline"
        title={t('alerts.banner.notifications.title')}
        message={t('alerts.banner.notifications.message')}
        action={{
          label: t(
            `alerts.banner.${permissions.notifications === 'denied' ? 'openSettings' : 'allow'}`,
          ),
          onPress: () => fixAlertPermission(context, 'notifications'),
        }}
      />
    );
  }
  if (hasSyncFailed) {
    return <SyncFailureBanner />;
  }
  if (permissions?.exactAlarms === 'denied' && hasAlerts && !isExactAlarmNoticeDismissed) {
    return (
      <Banner
        icon="alarm"
        title={t('alerts.banner.exactAlarms.title')}
        message={t('alerts.banner.exactAlarms.message')}
        action={{
          label: t('alerts.banner.allow'),
          onPress: () => fixAlertPermission(context, 'exactAlarms'),
        }}
        onDismiss={() => setIsExactAlarmNoticeDismissed(true)}
      />
    );
  }
  return null;
}
