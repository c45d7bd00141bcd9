import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNativeNotificationScheduler} from './notificationScheduler';

jest.mock('@notifee/react-native', () => {
  const methodNames = [
    'createChannel',
    'createTriggerNotification',
    'displayNotification',
    'getInitialNotification',
    'getNotificationSettings',
    'isBatteryOptimizationEnabled',
    'onBackgroundEvent',
    'onForegroundEvent',
    'setNotificationCategories',
  ];
  return {
    ...jest.requireActual('@notifee/react-native/jest-mock'),
    __esModule: true,
    default: Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
  };
});

const SLOT = {date: '2027-01-09', prayer: 'maghrib'};
const ALERT = {
  id: 'alert',
  title: 'Time for Maghrib',
  body: 'It began at 16:12.',
  channel: {key: 'makkah', name: 'Makkah'},
  url: 'awwab://today',
  prayedAction: {label: 'Prayed', slot: SLOT},
};

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  scheduler = createNativeNotificationScheduler();
});

async function scheduleAlert(changes, isExact = true) {
  await scheduler.scheduleNotification({...ALERT, ...changes}, {triggerMs: 1000, isExact});
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return {notification, trigger, channel: notifee.createChannel.mock.lastCall[0]};
}

describe('scheduling', () => {
  test('uses an exact alarm that is allowed while idle', async () => {
    expect((await scheduleAlert()).trigger).toMatchObject({
      timestamp: 1000,
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    });
  });

  test('uses an inexact alarm that is allowed while idle for an inexact trigger', async () => {
    expect((await scheduleAlert({}, false)).trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('expires on Android two days after delivery', async () => {
    expect((await scheduleAlert()).notification.android.timeoutAfter).toBe(48 * 3_600_000);
  });

  test('posts to the versioned channel of its sound', async () => {
    const {channel, notification} = await scheduleAlert();
    expect(channel).toMatchObject({id: 'makkah-v1', sound: 'makkah'});
    expect(notification.android.channelId).toBe('makkah-v1');
  });

  test('is time-sensitive on iOS, with the clip as its sound', async () => {
    expect((await scheduleAlert()).notification.ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'makkah.caf',
    });
  });

  test('registers the iOS category that the notification names', async () => {
    const {categoryId} = (await scheduleAlert()).notification.ios;
    expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
      {id: categoryId, actions: [{id: 'prayed', title: 'Prayed'}]},
    ]);
  });

  test('gives a silent alert no sound property', async () => {
    const {channel, notification} = await scheduleAlert({channel: {key: 'silent', name: 'Silent'}});
    expect(
      [channel, notification.android, notification.ios].filter(options => 'sound' in options),
    ).toEqual([]);
  });

  test("gives a friend's notification the default sound and priority", async () => {
    const {notification} = await scheduleAlert({
      channel: {key: 'friends', name: 'Friends'},
      prayedAction: undefined,
    });
    expect(notification.ios).toEqual({interruptionLevel: 'active', sound: 'default'});
  });

  test.each([
    ['android', '&lt;b>A &amp; B'],
    ['ios', '<b>A & B'],
  ])('keeps markup as text on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect((await scheduleAlert({title: '<b>A & B'})).notification.title).toBe(expected);
  });
});

describe('permissions', () => {
  function readPermissions({authorizationStatus, alarm, isBatteryOptimized}) {
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus, android: {alarm}});
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(isBatteryOptimized);
    return scheduler.getPermissions();
  }

  test.each([
    {
      expected: 'granted',
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
      alarm: AndroidNotificationSetting.ENABLED,
      isBatteryOptimized: false,
    },
    {
      expected: 'denied',
      authorizationStatus: AuthorizationStatus.DENIED,
      alarm: AndroidNotificationSetting.DISABLED,
      isBatteryOptimized: true,
    },
  ])('reports each $expected permission on Android', async ({expected, ...systemSettings}) => {
    expect(await readPermissions(systemSettings)).toEqual({
      notifications: expected,
      exactAlarms: expected,
      batteryExemption: expected,
    });
  });

  test('reports only the notification permission on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
    expect(await readPermissions({authorizationStatus})).toEqual({
      notifications: 'undetermined',
      exactAlarms: 'notApplicable',
      batteryExemption: 'notApplicable',
    });
  });
});

describe.each(['onBackgroundEvent', 'onForegroundEvent'])('%s', registrationName => {
  async function emitEvent(type, actionId) {
    const handler = jest.fn();
    scheduler.setEventHandler(handler);
    const {notification} = await scheduleAlert();
    await notifee[registrationName].mock.lastCall[0]({
      type,
      detail: {notification, pressAction: actionId && {id: actionId}},
    });
    return handler.mock.calls.flat();
  }

  test('reports Prayed with the slot that was scheduled', async () => {
    expect(await emitEvent(EventType.ACTION_PRESS, 'prayed')).toEqual([
      {type: 'prayed', notificationId: 'alert', slot: SLOT},
    ]);
  });

  test('reports a delivery', async () => {
    expect(await emitEvent(EventType.DELIVERED)).toEqual([{type: 'delivered'}]);
  });

  test('ignores the creation of a trigger', async () => {
    expect(await emitEvent(EventType.TRIGGER_NOTIFICATION_CREATED)).toEqual([]);
  });

  test('keeps a tap that precedes the first screen as the launch URL', async () => {
    await emitEvent(EventType.PRESS, 'default');
    expect(await scheduler.links.takeLaunchUrl()).toBe('awwab://today');
  });
});

test('returns the URL of the launching notification only once', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: {data: {url: 'awwab://friends'}},
  });
  expect(await scheduler.links.takeLaunchUrl()).toBe('awwab://friends');
  expect(await scheduler.links.takeLaunchUrl()).toBeNull();
});
