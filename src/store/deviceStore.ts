import {getUnixTime} from 'date-fns/getUnixTime';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Services} from '../services';
import type {SystemPreferences} from '../services/systemSettings';

interface DeviceState extends SystemPreferences {
  epochSeconds: number;
  timeZone: string;
  /** True while the app is in the foreground. */
  isActive: boolean;
}

/** The latest reading of the device's clock, lifecycle state and system preferences. */
export interface DeviceStore extends StoreApi<DeviceState> {
  refreshClock: () => void;
  refreshAll: () => void;
}

export function createDeviceStore({clock, systemSettings, appLifecycle}: Services): DeviceStore {
  function readClock(): Pick<DeviceState, 'epochSeconds' | 'timeZone'> {
    return {epochSeconds: getUnixTime(clock.getNow()), timeZone: clock.getTimeZone()};
  }

  function readAll(): DeviceState {
    return {...readClock(), ...systemSettings.getPreferences(), isActive: appLifecycle.isActive()};
  }

  const store = createStore(readAll);
  return {
    ...store,
    refreshClock: () => store.setState(readClock()),
    refreshAll: () => store.setState(readAll()),
  };
}
