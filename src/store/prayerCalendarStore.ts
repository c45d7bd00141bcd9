import type {StoreApi} from 'zustand/vanilla';
import {createPrayerCalendar, type PrayerCalendar} from '../domain/prayerCalendar';
import type {Clock} from '../services/clock';
import {createDerivedStore} from './derivedStore';
import type {DeviceStore} from './deviceStore';
import type {SettingsStore} from './settingsStore';

/** Holds null until a location is set. */
export type PrayerCalendarStore = StoreApi<PrayerCalendar | null>;

export function createPrayerCalendarStore(
  settings: SettingsStore,
  device: DeviceStore,
  {getUtcOffsetMin}: Clock,
): PrayerCalendarStore {
  return createDerivedStore(
    [settings, device],
    () => {
      const {location, calculation} = settings.getData();
      return {location, calculation, timeZone: device.getState().timeZone};
    },
    ({location, calculation, timeZone}) =>
      location && createPrayerCalendar(location, calculation, {timeZone, getUtcOffsetMin}),
  );
}
