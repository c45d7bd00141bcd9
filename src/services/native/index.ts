import type {Services} from '..';
import {createNativeAppLifecycle} from './appLifecycle';
import {createNativeAudioStream} from './audioStream';
import {createNativeBackgroundFetch} from './backgroundFetch';
import {createNativeClipboard} from './clipboard';
import {createNativeClock} from './clock';
import {createNativeCommunityApi} from './communityApi';
import {createNativeDeepLinks} from './deepLinks';
import {createNativeDocumentStore} from './documentStore';
import {createNativeErrorLog} from './errorLog';
import {createNativeHaptics} from './haptics';
import {createNativeKeyValueStorage} from './keyValueStorage';
import {createNativeLocationProvider} from './locationProvider';
import {createNativeMotionSensors} from './motionSensors';
import {createNativeNetworkMonitor} from './networkMonitor';
import {createNativeNotificationScheduler} from './notificationScheduler';
import {createNativePushGateway} from './pushGateway';
import {createNativeSecureStorage} from './secureStorage';
import {createNativeShareSheet} from './shareSheet';
import {createNativeSoundPlayer} from './soundPlayer';
import {createNativeSystemSettings} from './systemSettings';
import {createNativeViewCapture} from './viewCapture';
import {createNativeWidgetPublisher} from './widgetPublisher';

export function createNativeServices(): Services {
  return {
    appLifecycle: createNativeAppLifecycle(),
    audioStream: createNativeAudioStream(),
    backgroundFetch: createNativeBackgroundFetch(),
    clipboard: createNativeClipboard(),
    clock: createNativeClock(),
    communityApi: createNativeCommunityApi(),
    deepLinks: createNativeDeepLinks(),
    documentStore: createNativeDocumentStore(),
    errorLog: createNativeErrorLog(),
    haptics: createNativeHaptics(),
    keyValueStorage: createNativeKeyValueStorage(),
    locationProvider: createNativeLocationProvider(),
    motionSensors: createNativeMotionSensors(),
    networkMonitor: createNativeNetworkMonitor(),
    notificationScheduler: createNativeNotificationScheduler(),
    pushGateway: createNativePushGateway(),
    secureStorage: createNativeSecureStorage(),
    shareSheet: createNativeShareSheet(),
    soundPlayer: createNativeSoundPlayer(),
    systemSettings: createNativeSystemSettings(),
    viewCapture: createNativeViewCapture(),
    widgetPublisher: createNativeWidgetPublisher(),
  };
}
