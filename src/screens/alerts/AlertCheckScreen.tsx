import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {StorageGate} from '../../components/StorageGate';
import {Button, ListSection, Screen, ScreenHeader} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {sendTestAlert} from '../../tasks/alerts/sendTestAlert';
import {reportFailure} from '../../tasks/reportFailure';
import {NextAlertCard} from './NextAlertCard';
import {PermissionRow} from './PermissionRow';
import {SyncFailureBanner} from './SyncFailureBanner';
import {useDeliveryStatus} from './useDeliveryStatus';

const PERMISSION_NAMES = ['notifications', 'exactAlarms', 'batteryExemption'] as const;

export function AlertCheckScreen(): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const {alertSettings, alertStatus, snackbar} = context.stores;
  const permissions = useStore(alertStatus, state => state.permissions);
  const deliveryStatus = useDeliveryStatus();

  function handleTestPress(): void {
    sendTestAlert(context).then(
      () => snackbar.showSnackbar({message: t('alerts.check.testSent')}),
      (error: unknown) => reportFailure(context, error),
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('alerts.check.title')}
          subtitle={
            deliveryStatus ? t(`alerts.check.deliveryStatuses.${deliveryStatus}`) : undefined
          }
        />
      }
      footer={
        <Button
          icon="bell-ring-outline"
          label={t('alerts.check.sendTest')}
          isDisabled={deliveryStatus === 'blocked'}
          onPress={handleTestPress}
        />
      }>
      <StorageGate requiredStores={[alertSettings]}>
        <NextAlertCard isBlocked={deliveryStatus === 'blocked'} />
        {deliveryStatus === 'failed' && <SyncFailureBanner />}
        {permissions && (
          <ListSection title={t('alerts.check.permissions')} footnote={t('alerts.check.footnote')}>
            {PERMISSION_NAMES.filter(name => permissions[name] !== 'notApplicable').map(name => (
              <PermissionRow
                key={name}
                permission={name}
                isGranted={permissions[name] === 'granted'}
              />
            ))}
          </ListSection>
        )}
      </StorageGate>
    </Screen>
  );
}
