import type {Services} from '../services';
import {createAlertStores, type AlertStores} from './alertStores';
import {createCommunityStores, type CommunityStores} from './communityStores';
import {createDeviceStore, type DeviceStore} from './deviceStore';
import {createGrowStores, type GrowStores} from './growStores';
import {createLocaleStore, type LocaleStore} from './localeStore';
import {createPersistence, type Persistence} from './persistence';
import {createPrayerCalendarStore, type PrayerCalendarStore} from './prayerCalendarStore';
import {createSettingsStore, type SettingsStore} from './settingsStore';
import {createSnackbarStore, type SnackbarStore} from './snackbarStore';
import {createToolStores, type ToolStores} from './toolStores';
import {createTrackerStores, type TrackerStores} from './trackerStores';

export interface Stores
  extends AlertStores, CommunityStores, GrowStores, ToolStores, TrackerStores {
  persistence: Persistence;
  device: DeviceStore;
  settings: SettingsStore;
  locale: LocaleStore;
  prayerCalendar: PrayerCalendarStore;
  snackbar: SnackbarStore;
}

export function createStores(services: Services): Stores {
  const persistence = createPersistence(services.keyValueStorage, services.errorLog);
  const device = createDeviceStore(services);
  const settings = createSettingsStore(persistence);
  return {
    persistence,
    device,
    settings,
    locale: createLocaleStore(settings, device),
    prayerCalendar: createPrayerCalendarStore(settings, device, services.clock),
    snackbar: createSnackbarStore(),
    ...createAlertStores(persistence),
    ...createCommunityStores(persistence),
    ...createGrowStores(persistence),
    ...createToolStores(persistence),
    ...createTrackerStores(persistence),
  };
}
