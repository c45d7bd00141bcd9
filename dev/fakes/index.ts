import type {Services} from '../../src/services';
import {createFakeAppLifecycle, type FakeAppLifecycle} from './appLifecycle';
import {createFakeAudioStream, type FakeAudioStream} from './audioStream';
import {createFakeBackgroundFetch, type FakeBackgroundFetch} from './backgroundFetch';
import {createFakeClipboard, type FakeClipboard} from './clipboard';
import {createFakeClock, type FakeClock} from './clock';
import {createFakeCommunityApi, type FakeCommunityApi} from './communityApi';
import {createFakeDeepLinks, type FakeDeepLinks} from './deepLinks';
import {createFakeDocumentStore, type FakeDocumentStore} from './documentStore';
import {createFakeErrorLog, type FakeErrorLog} from './errorLog';
import {createFakeHaptics, type FakeHaptics} from './haptics';
import {createFakeKeyValueStorage, type FakeKeyValueStorage} from './keyValueStorage';
import {createFakeLocationProvider, type FakeLocationProvider} from './locationProvider';
import {createFakeMotionSensors, type FakeMotionSensors} from './motionSensors';
import {createFakeNetworkMonitor, type FakeNetworkMonitor} from './networkMonitor';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './notificationScheduler';
import {createFakePushGateway, type FakePushGateway} from './pushGateway';
import {readSavedLocation} from './readSavedLocation';
import {createFakeSecureStorage} from './secureStorage';
import {createFakeShareSheet, type FakeShareSheet} from './shareSheet';
import {createFakeSoundPlayer, type FakeSoundPlayer} from './soundPlayer';
import {createFakeSystemSettings, type FakeSystemSettings} from './systemSettings';
import {createFakeViewCapture} from './viewCapture';
import {createFakeWidgetPublisher, type FakeWidgetPublisher} from './widgetPublisher';
import {openMemoryTextStore, type OpenTextStore} from './textStore';

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  audioStream: FakeAudioStream;
  backgroundFetch: FakeBackgroundFetch;
  clipboard: FakeClipboard;
  clock: FakeClock;
  communityApi: FakeCommunityApi;
  deepLinks: FakeDeepLinks;
  documentStore: FakeDocumentStore;
  errorLog: FakeErrorLog;
  haptics: FakeHaptics;
  keyValueStorage: FakeKeyValueStorage;
  locationProvider: FakeLocationProvider;
  motionSensors: FakeMotionSensors;
  networkMonitor: FakeNetworkMonitor;
  notificationScheduler: FakeNotificationScheduler;
  pushGateway: FakePushGateway;
  shareSheet: FakeShareSheet;
  soundPlayer: FakeSoundPlayer;
  systemSettings: FakeSystemSettings;
  widgetPublisher: FakeWidgetPublisher;
}

export function createFakeServices(
  openTextStore: OpenTextStore = openMemoryTextStore,
): FakeServices {
  const clock = createFakeClock();
  const keyValueStorage = createFakeKeyValueStorage(openTextStore('keyValueStorage'));
  return {
    appLifecycle: createFakeAppLifecycle(),
    audioStream: createFakeAudioStream(),
    backgroundFetch: createFakeBackgroundFetch(),
    clipboard: createFakeClipboard(),
    clock,
    communityApi: createFakeCommunityApi(clock),
    deepLinks: createFakeDeepLinks(),
    documentStore: createFakeDocumentStore(),
    errorLog: createFakeErrorLog(),
    haptics: createFakeHaptics(),
    keyValueStorage,
    locationProvider: createFakeLocationProvider(openTextStore('locationProvider')),
    // The compass reports the field of any other location as interference.
    motionSensors: createFakeMotionSensors(() => readSavedLocation(keyValueStorage)),
    networkMonitor: createFakeNetworkMonitor(),
    notificationScheduler: createFakeNotificationScheduler(
      openTextStore('notificationScheduler'),
      clock,
    ),
    pushGateway: createFakePushGateway(),
    secureStorage: createFakeSecureStorage(openTextStore('secureStorage')),
    shareSheet: createFakeShareSheet(),
    soundPlayer: createFakeSoundPlayer(),
    systemSettings: createFakeSystemSettings(),
    viewCapture: createFakeViewCapture(),
    widgetPublisher: createFakeWidgetPublisher(),
  };
}
