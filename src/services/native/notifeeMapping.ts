import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type AndroidChannel,
  type Event,
  type EventDetail,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {Platform} from 'react-native';
import {prayerSlotSchema} from '../../domain/prayerSlot';
import type {ChannelKey, LocalNotification, NotificationEvent} from '../notificationScheduler';

/** Android freezes a channel's sound and importance at creation. Increment this to change either. */
const CHANNEL_VERSION = 1;
/** Android drops an app's new notifications while 50 are displayed, so old ones must expire. */
const DISPLAY_TIMEOUT_MS = 2 * millisecondsInDay;
const SMALL_ICON = 'ic_notification';
/** Notifee launches the app only for this action ID. */
const OPEN_ACTION_ID = 'default';
const PRAYED_ACTION_ID = 'prayed';
const PRAYER_CATEGORY_ID = 'prayer';

function isAlertChannel(key: ChannelKey): boolean {
  return key !== 'notices' && key !== 'friends';
}

/** Notifee rejects `sound: undefined` on iOS, so a silent notification omits the property. */
function getSoundOption(key: ChannelKey, fileExtension = ''): {sound?: string} {
  if (key === 'silent') {
    return {};
  }
  return {sound: isAlertChannel(key) ? key + fileExtension : 'default'};
}

function getChannelId(key: ChannelKey): string {
  return `${key}-v${CHANNEL_VERSION}`;
}

export function toAndroidChannel({key, name}: LocalNotification['channel']): AndroidChannel {
  return {
    id: getChannelId(key),
    name,
    importance: AndroidImportance.HIGH,
    vibration: key !== 'silent',
    ...getSoundOption(key),
  };
}

export function toIosCategory(prayedLabel: string): IOSNotificationCategory {
  return {id: PRAYER_CATEGORY_ID, actions: [{id: PRAYED_ACTION_ID, title: prayedLabel}]};
}

function toAndroidOptions({channel: {key}, prayedAction}: LocalNotification): NotificationAndroid {
  return {
    channelId: getChannelId(key),
    smallIcon: SMALL_ICON,
    category: key === 'friends' ? AndroidCategory.SOCIAL : AndroidCategory.REMINDER,
    visibility: key === 'friends' ? AndroidVisibility.PRIVATE : AndroidVisibility.PUBLIC,
    showTimestamp: true,
    timeoutAfter: DISPLAY_TIMEOUT_MS,
    pressAction: {id: OPEN_ACTION_ID},
    actions: prayedAction && [{title: prayedAction.label, pressAction: {id: PRAYED_ACTION_ID}}],
    // Android 7 has no channels and reads these options from the notification.
    defaults: [AndroidDefaults.LIGHTS],
    importance: AndroidImportance.HIGH,
    ...getSoundOption(key),
  };
}

function toIosOptions({channel: {key}, prayedAction}: LocalNotification): NotificationIOS {
  return {
    interruptionLevel: isAlertChannel(key) ? 'timeSensitive' : 'active',
    ...(prayedAction && {categoryId: PRAYER_CATEGORY_ID}),
    ...getSoundOption(key, '.caf'),
  };
}

/** Notifee parses the title and body as HTML on Android, and they can contain a friend's name. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function toNotifeeNotification(notification: LocalNotification): Notification {
  const {id, title, body, url, prayedAction} = notification;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {url, ...prayedAction?.slot},
    android: toAndroidOptions(notification),
    ios: toIosOptions(notification),
  };
}

/** Returns null for "Prayed", which can launch iOS apps too. Android may omit `pressAction`. */
export function findTappedUrl({notification, pressAction}: EventDetail): string | null {
  const url = notification?.data?.url;
  return pressAction?.id !== PRAYED_ACTION_ID && typeof url === 'string' ? url : null;
}

export function toNotificationEvent({type, detail}: Event): NotificationEvent | null {
  const {notification, pressAction} = detail;
  if (type === EventType.ACTION_PRESS && pressAction?.id === PRAYED_ACTION_ID && notification?.id) {
    const slot = prayerSlotSchema.parse(notification.data);
    return {type: 'prayed', notificationId: notification.id, slot};
  }
  return type === EventType.DELIVERED ? {type: 'delivered'} : null;
}
