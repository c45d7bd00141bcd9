// PLACEHOLDER
import type {NotificationScheduler} from '../../src/services/notificationScheduler';
import type {TextStore} from './textStore';

export type FakeNotificationScheduler = NotificationScheduler;

export const createFakeNotificationScheduler: (
  entries: TextStore,
) => FakeNotificationScheduler = () => ({});
