import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Icon, ListRow, type IconName} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import type {AlertPermissions} from '../../services/notificationScheduler';
import {fixAlertPermission} from '../../tasks/alerts/fixAlertPermission';
import {SPACING} from '../../theme';

const PERMISSION_ICONS: Record<keyof AlertPermissions, IconName> = {
  notifications: 'bell-outline',
  exactAlarms: 'alarm',
  batteryExemption: 'battery-clock-outline',
};

interface PermissionRowProps {
  permission: keyof AlertPermissions;
  isGranted: boolean;
}

export function PermissionRow({permission, isGranted}: PermissionRowProps): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  return (
    <>
      <ListRow
        icon={PERMISSION_ICONS[permission]}
        title={t(`alerts.check.${permission}.title`)}
        subtitle={t(`alerts.check.${permission}.${isGranted ? 'granted' : 'denied'}`)}
        trailing={
          <Icon
            name={isGranted ? 'check-circle' : 'alert-circle-outline'}
            size={26}
            color={isGranted ? 'primary' : 'accentText'}
          />
        }
      />
      {!isGranted && (
        <Button
          isCompact
          variant="accentTonal"
          label={t(`alerts.check.${permission}.fix`)}
          onPress={() => fixAlertPermission(context, permission)}
          style={styles.fix}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fix: {marginBottom: SPACING.sm},
});
