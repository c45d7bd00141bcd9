// PLACEHOLDER
import type {NotificationScheduler} from '../notificationScheduler';

export function createNativeNotificationScheduler(): NotificationScheduler {
  return {};
}
