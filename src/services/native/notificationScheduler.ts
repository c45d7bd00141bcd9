import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
  AlertPermissions,
  LocalNotification,
  NotificationEventHandler,
  NotificationScheduler,
  NotificationTrigger,
} from '../notificationScheduler';
import {createLinkSource} from './linkSource';
import {
  findTappedUrl,
  toAndroidChannel,
  toIosCategory,
  toNotifeeNotification,
  toNotificationEvent,
} from './notifeeMapping';

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, AlertPermissions['notifications']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function getPermissions(): Promise<AlertPermissions> {
  const {authorizationStatus, android} = await notifee.getNotificationSettings();
  const notifications = PERMISSION_BY_STATUS[authorizationStatus];
  if (Platform.OS !== 'android') {
    return {notifications, exactAlarms: 'notApplicable', batteryExemption: 'notApplicable'};
  }
  return {
    notifications,
    exactAlarms: android.alarm === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted',
    batteryExemption: (await notifee.isBatteryOptimizationEnabled()) ? 'denied' : 'granted',
  };
}

/** Both calls are idempotent, update the labels' language, and do nothing on the other platform. */
async function registerChannelAndAction({channel, prayedAction}: LocalNotification): Promise<void> {
  await notifee.createChannel(toAndroidChannel(channel));
  if (prayedAction) {
    await notifee.setNotificationCategories([toIosCategory(prayedAction.label)]);
  }
}

async function scheduleNotification(
  notification: LocalNotification,
  {triggerMs, isExact}: NotificationTrigger,
): Promise<void> {
  await registerChannelAndAction(notification);
  await notifee.createTriggerNotification(toNotifeeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: triggerMs,
    // Without the exact-alarm permission Notifee drops an exact trigger and reports success.
    alarmManager: {
      type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
}

async function displayNotification(notification: LocalNotification): Promise<void> {
  await registerChannelAndAction(notification);
  await notifee.displayNotification(toNotifeeNotification(notification));
}

export function createNativeNotificationScheduler(): NotificationScheduler {
  const links = createLinkSource(async () =>
    findTappedUrl((await notifee.getInitialNotification()) ?? {}),
  );

  function setEventHandler(handler: NotificationEventHandler): void {
    async function dispatchEvent(notifeeEvent: Event): Promise<void> {
      const url = findTappedUrl(notifeeEvent.detail);
      const event = toNotificationEvent(notifeeEvent);
      if (notifeeEvent.type === EventType.PRESS && url !== null) {
        links.emitUrl(url);
      } else if (event) {
        await handler(event);
      }
    }
    notifee.onBackgroundEvent(dispatchEvent);
    notifee.onForegroundEvent(event => void dispatchEvent(event));
  }

  return {
    getPermissions,
    requestPermission: async () => {
      await notifee.requestPermission({alert: true, sound: true, badge: false});
    },
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    scheduleNotification,
    displayNotification,
    cancelPending: id => notifee.cancelTriggerNotification(id),
    dismissDisplayed: id => notifee.cancelDisplayedNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    setEventHandler,
    links,
  };
}
