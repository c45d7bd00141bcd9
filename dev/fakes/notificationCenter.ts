import type {
  AlertPermissions,
  LocalNotification,
  NotificationTrigger,
} from '../../src/services/notificationScheduler';
import type {TextStore} from './textStore';

const STATE_KEY = 'state';

export interface PendingNotification extends LocalNotification, NotificationTrigger {
  /** False if the notification is still listed but will never be delivered. */
  hasAlarm: boolean;
}

export interface DeliveredNotification extends LocalNotification {
  /** Epoch milliseconds. */
  deliveredMs: number;
}

interface NotificationCenterState {
  permissions: AlertPermissions;
  pending: PendingNotification[];
  delivered: DeliveredNotification[];
}

/** The operating system's notification state, which outlives the app's process. */
interface NotificationCenter {
  getState: () => NotificationCenterState;
  setState: (changes: Partial<NotificationCenterState>) => void;
  addPending: (notification: PendingNotification) => void;
  addDelivered: (notification: DeliveredNotification) => void;
  removePending: (id: string) => void;
  removeDelivered: (id: string) => void;
}

const INITIAL_STATE: NotificationCenterState = {
  permissions: {notifications: 'granted', exactAlarms: 'granted', batteryExemption: 'granted'},
  pending: [],
  delivered: [],
};

function omitById<Entry extends LocalNotification>(list: Entry[], id: string): Entry[] {
  return list.filter(entry => entry.id !== id);
}

export function createNotificationCenter(entries: TextStore): NotificationCenter {
  const storedJson = entries.get(STATE_KEY);
  let state = storedJson ? (JSON.parse(storedJson) as NotificationCenterState) : INITIAL_STATE;

  function setState(changes: Partial<NotificationCenterState>): void {
    state = {...state, ...changes};
    entries.set(STATE_KEY, JSON.stringify(state));
  }

  return {
    getState: () => state,
    setState,
    addPending: notification =>
      setState({
        pending: [...omitById(state.pending, notification.id), notification].sort(
          (first, second) => first.triggerMs - second.triggerMs,
        ),
      }),
    addDelivered: notification =>
      setState({delivered: [...omitById(state.delivered, notification.id), notification]}),
    removePending: id => setState({pending: omitById(state.pending, id)}),
    removeDelivered: id => setState({delivered: omitById(state.delivered, id)}),
  };
}
