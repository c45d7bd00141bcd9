import type {Clock} from '../../src/services/clock';
import type {
  AlertPermissions,
  LocalNotification,
  NotificationEventHandler,
  NotificationScheduler,
  NotificationTrigger,
} from '../../src/services/notificationScheduler';
import {createFakeDeepLinks} from './deepLinks';
import {
  createNotificationCenter,
  type DeliveredNotification,
  type PendingNotification,
} from './notificationCenter';
import {createRecorder, type Recorder} from './recorder';
import type {TextStore} from './textStore';

interface Behavior {
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Delays due notifications, as Android does with inexact triggers. */
  isDeliveryDelayed: boolean;
  isSchedulingFailing: boolean;
}

export interface FakeNotificationScheduler extends NotificationScheduler {
  openedSettings: Recorder<'exactAlarms' | 'battery'>;
  setBehavior: (changes: Partial<Behavior>) => void;
  readPermissions: () => AlertPermissions;
  setPermissions: (changes: Partial<AlertPermissions>) => void;
  /** In chronological order. */
  listPending: () => PendingNotification[];
  listDelivered: () => DeliveredNotification[];
  /** Delivers what is due by the clock, and resolves once the event handler has finished. */
  deliverDue: () => Promise<void>;
  /** Drops every alarm but keeps it listed, as Android does on a force-stop. */
  dropAlarms: () => void;
  pressNotification: (notification: LocalNotification) => void;
  pressPrayed: (notification: LocalNotification) => Promise<void>;
}

/** Runs `operation` asynchronously, as a native module would. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export function createFakeNotificationScheduler(
  entries: TextStore,
  clock: Clock,
): FakeNotificationScheduler {
  const center = createNotificationCenter(entries);
  const links = createFakeDeepLinks();
  const openedSettings: FakeNotificationScheduler['openedSettings'] = createRecorder();
  const behavior: Behavior = {
    promptAnswer: 'granted',
    isDeliveryDelayed: false,
    isSchedulingFailing: false,
  };
  let eventHandler: NotificationEventHandler | undefined;

  const getNowMs = (): number => clock.getNow().getTime();
  const listPending = (): PendingNotification[] => center.getState().pending;
  const readPermissions = (): AlertPermissions => center.getState().permissions;

  function setPermissions(changes: Partial<AlertPermissions>): void {
    center.setState({permissions: {...readPermissions(), ...changes}});
  }

  function answerPrompt(): void {
    if (readPermissions().notifications === 'undetermined') {
      setPermissions({notifications: behavior.promptAnswer});
    }
  }

  function addPending(notification: LocalNotification, trigger: NotificationTrigger): void {
    if (behavior.isSchedulingFailing) {
      throw new Error('Simulated scheduling failure');
    }
    if (trigger.triggerMs <= getNowMs()) {
      throw new Error(`triggerMs ${trigger.triggerMs} is not in the future`);
    }
    const hasAlarm = !trigger.isExact || readPermissions().exactAlarms !== 'denied';
    center.addPending({...notification, ...trigger, hasAlarm});
  }

  function addDelivered(notification: LocalNotification, deliveredMs: number): void {
    if (readPermissions().notifications === 'granted') {
      center.addDelivered({...notification, deliveredMs});
    }
  }

  async function deliverDue(): Promise<void> {
    const dueNotifications = listPending().filter(
      ({hasAlarm, triggerMs}) => hasAlarm && triggerMs <= getNowMs(),
    );
    if (behavior.isDeliveryDelayed || dueNotifications.length === 0) {
      return;
    }
    for (const notification of dueNotifications) {
      center.removePending(notification.id);
      addDelivered(notification, notification.triggerMs);
    }
    await eventHandler?.({type: 'delivered'});
  }

  return {
    getPermissions: () => runAsync(readPermissions),
    requestPermission: () => runAsync(answerPrompt),
    openExactAlarmSettings: () => runAsync(() => openedSettings.append('exactAlarms')),
    openBatterySettings: () => runAsync(() => openedSettings.append('battery')),
    listPendingIds: () => {
      // The fake has no timer, so it delivers due notifications before it lists the pending ones.
      void deliverDue();
      return runAsync(() => listPending().map(({id}) => id));
    },
    scheduleNotification: (notification, trigger) =>
      runAsync(() => addPending(notification, trigger)),
    displayNotification: notification => runAsync(() => addDelivered(notification, getNowMs())),
    cancelPending: id => runAsync(() => center.removePending(id)),
    dismissDisplayed: id => runAsync(() => center.removeDelivered(id)),
    cancelAll: () => runAsync(() => center.setState({pending: [], delivered: []})),
    setEventHandler: handler => {
      eventHandler = handler;
    },
    links,
    openedSettings,
    setBehavior: changes => Object.assign(behavior, changes),
    readPermissions,
    setPermissions,
    listPending,
    listDelivered: () => center.getState().delivered,
    deliverDue,
    dropAlarms: () =>
      center.setState({pending: listPending().map(entry => ({...entry, hasAlarm: false}))}),
    pressNotification: ({id, url}) => {
      center.removeDelivered(id);
      links.openUrl(url);
    },
    pressPrayed: async ({id, prayedAction}) => {
      if (!prayedAction || !eventHandler) {
        throw new Error(`pressPrayed requires an event handler and a prayedAction on "${id}"`);
      }
      await eventHandler({type: 'prayed', notificationId: id, slot: prayedAction.slot});
    },
  };
}
