import type {SoundName} from '../domain/alerts/sounds';
import type {PrayerSlot} from '../domain/prayerSlot';
import type {DeepLinks} from './deepLinks';

/** A channel fixes the sound. `notices` and `friends` play the system's default. */
export type ChannelKey = SoundName | 'silent' | 'notices' | 'friends';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** `name` is shown in Android's notification settings. */
  channel: {key: ChannelKey; name: string};
  /** The app link that a tap opens. */
  url: string;
  prayedAction?: {label: string; slot: PrayerSlot};
}

export interface NotificationTrigger {
  /** Epoch milliseconds, which must be in the future. */
  triggerMs: number;
  /** Must be false while `AlertPermissions.exactAlarms` is `denied`. */
  isExact: boolean;
}

export interface AlertPermissions {
  notifications: 'granted' | 'denied' | 'undetermined';
  exactAlarms: 'granted' | 'denied' | 'notApplicable';
  /** The exemption from Android's battery optimization. */
  batteryExemption: 'granted' | 'denied' | 'notApplicable';
}

export type NotificationEvent =
  {type: 'delivered'} | {type: 'prayed'; notificationId: string; slot: PrayerSlot};

export type NotificationEventHandler = (event: NotificationEvent) => Promise<void>;

export interface NotificationScheduler {
  getPermissions: () => Promise<AlertPermissions>;
  /** Shows the system's prompt, if the system still offers it. */
  requestPermission: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
  openBatterySettings: () => Promise<void>;
  /** On Android the result can include notifications whose alarms the system has dropped. */
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification with the same `id`. */
  scheduleNotification: (
    notification: LocalNotification,
    trigger: NotificationTrigger,
  ) => Promise<void>;
  /** Replaces a displayed notification with the same `id`. */
  displayNotification: (notification: LocalNotification) => Promise<void>;
  cancelPending: (id: string) => Promise<void>;
  dismissDisplayed: (id: string) => Promise<void>;
  /** Removes every pending and displayed notification. */
  cancelAll: () => Promise<void>;
  /** Sets the one handler of events, in the foreground and with the app closed. */
  setEventHandler: (handler: NotificationEventHandler) => void;
  /** The URLs of tapped notifications. */
  links: DeepLinks;
}
