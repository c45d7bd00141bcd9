import type {StoreApi} from 'zustand/vanilla';
import {createLocale, type Locale} from '../i18n/locale';
import {createDerivedStore} from './derivedStore';
import type {DeviceStore} from './deviceStore';
import type {SettingsStore} from './settingsStore';

export type LocaleStore = StoreApi<Locale>;

export function createLocaleStore(settings: SettingsStore, device: DeviceStore): LocaleStore {
  return createDerivedStore(
    [settings, device],
    () => ({
      language: settings.getData().language ?? device.getState().language,
      uses24HourClock: device.getState().uses24HourClock,
    }),
    createLocale,
  );
}
