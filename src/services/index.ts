import type {AppLifecycle} from './appLifecycle';
import type {AudioStream} from './audioStream';
import type {BackgroundFetch} from './backgroundFetch';
import type {Clipboard} from './clipboard';
import type {Clock} from './clock';
import type {CommunityApi} from './communityApi';
import type {DeepLinks} from './deepLinks';
import type {DocumentStore} from './documentStore';
import type {ErrorLog} from './errorLog';
import type {Haptics} from './haptics';
import type {KeyValueStorage} from './keyValueStorage';
import type {LocationProvider} from './locationProvider';
import type {MotionSensors} from './motionSensors';
import type {NetworkMonitor} from './networkMonitor';
import type {NotificationScheduler} from './notificationScheduler';
import type {PushGateway} from './pushGateway';
import type {SecureStorage} from './secureStorage';
import type {ShareSheet} from './shareSheet';
import type {SoundPlayer} from './soundPlayer';
import type {SystemSettings} from './systemSettings';
import type {ViewCapture} from './viewCapture';
import type {WidgetPublisher} from './widgetPublisher';

/** The device capabilities that the entry point hands to the app. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioStream: AudioStream;
  backgroundFetch: BackgroundFetch;
  clipboard: Clipboard;
  clock: Clock;
  communityApi: CommunityApi;
  deepLinks: DeepLinks;
  documentStore: DocumentStore;
  errorLog: ErrorLog;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  locationProvider: LocationProvider;
  motionSensors: MotionSensors;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  soundPlayer: SoundPlayer;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
  widgetPublisher: WidgetPublisher;
}
