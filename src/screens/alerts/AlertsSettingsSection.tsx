import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow, ListSection} from '../../components/ui';
import {resolveAdhanSound} from '../../domain/alerts/sounds';
import {useLocale} from '../../hooks/useLocale';
import {SuhoorReminderRow} from './SuhoorReminderRow';
import {useAlertSettings} from './useAlertSettings';
import {useAvailableSounds} from './useAvailableSounds';
import {useDeliveryStatus} from './useDeliveryStatus';

export function AlertsSettingsSection(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [{adhanSound}] = useAlertSettings();
  const availableSounds = useAvailableSounds();
  const deliveryStatus = useDeliveryStatus();
  const sound = availableSounds && resolveAdhanSound(adhanSound, availableSounds);
  return (
    <ListSection title={t('alerts.title')}>
      <ListRow
        icon="volume-high"
        title={t('alerts.sound.title')}
        subtitle={sound ? t(`alerts.sounds.${sound}.name`) : undefined}
        onPress={() => navigation.navigate('AdhanSound')}
      />
      <SuhoorReminderRow />
      <ListRow
        icon={deliveryStatus === 'ready' ? 'bell-check-outline' : 'bell-alert-outline'}
        title={t('alerts.check.title')}
        subtitle={deliveryStatus ? t(`alerts.check.deliveryStatuses.${deliveryStatus}`) : undefined}
        onPress={() => navigation.navigate('AlertCheck')}
      />
    </ListSection>
  );
}
