import type {AppContext} from '../appContext';
import {refreshAlertPermissions} from './refreshAlertPermissions';

/** Shows the system's notification prompt and resolves with whether alerts are allowed. */
export async function requestAlertPermission(context: AppContext): Promise<boolean> {
  await context.services.notificationScheduler.requestPermission();
  const {notifications} = await refreshAlertPermissions(context);
  return notifications === 'granted';
}
