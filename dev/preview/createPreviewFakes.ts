import {createFakeServices, type FakeServices} from '../fakes';
import {createPreviewDocumentStore} from './services/documentStore';
import {createPreviewSoundPlayer} from './services/soundPlayer';
import {createPreviewViewCapture} from './services/viewCapture';
import {createWebTextStore} from './webTextStore';

/** Creates fakes that persist in `storage` and mirror the browser's clock, locale and connection. */
export function createPreviewFakes(storage: Storage): FakeServices {
  const fakes: FakeServices = {
    ...createFakeServices(namespace => createWebTextStore(storage, namespace)),
    documentStore: createPreviewDocumentStore(),
    soundPlayer: createPreviewSoundPlayer(),
    viewCapture: createPreviewViewCapture(),
  };
  const {timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  fakes.clock.setNow(new Date());
  fakes.clock.setTimeZone(timeZone);
  fakes.systemSettings.setPreferences({
    language: navigator.language.startsWith('ar') ? 'ar' : 'en',
    uses24HourClock: !hour12,
    decimalSeparator: (0.5).toLocaleString().charAt(1),
  });
  window.addEventListener('online', () => fakes.networkMonitor.setOnline(true));
  window.addEventListener('offline', () => fakes.networkMonitor.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    fakes.appLifecycle.setActive(!document.hidden),
  );
  return fakes;
}
