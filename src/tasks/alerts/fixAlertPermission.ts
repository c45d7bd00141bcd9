import type {AlertPermissions} from '../../services/notificationScheduler';
import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';
import {requestAlertPermission} from './requestAlertPermission';
import {refreshNotifications} from './syncNotifications';

async function enableNotifications(context: AppContext): Promise<void> {
  // iOS lists no notification switch for an app that has never shown the prompt.
  if (context.stores.alertStatus.getState().permissions?.notifications === 'undetermined') {
    await requestAlertPermission(context);
    await refreshNotifications(context);
  } else {
    await context.services.systemSettings.openAppSettings();
  }
}

/** Opens the system prompt or settings page that grants `permission`. */
export function fixAlertPermission(context: AppContext, permission: keyof AlertPermissions): void {
  const {openExactAlarmSettings, openBatterySettings} = context.services.notificationScheduler;
  const fixes = {
    notifications: () => enableNotifications(context),
    exactAlarms: openExactAlarmSettings,
    batteryExemption: openBatterySettings,
  };
  fixes[permission]().catch((error: unknown) => reportFailure(context, error));
}
