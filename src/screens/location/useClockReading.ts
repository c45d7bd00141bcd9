import {useStore} from 'zustand';
import type {ClockReading} from '../../domain/location';
import {useAppContext} from '../../hooks/useAppContext';
import {useNow} from '../../hooks/useNow';

/** Returns the device's current minute, zone and UTC offset, and renders again when one changes. */
export function useClockReading(): ClockReading {
  const {services, stores} = useAppContext();
  const now = useNow();
  const timeZone = useStore(stores.device, state => state.timeZone);
  // Read in a selector, because React Compiler would keep a direct read across a change of zone.
  const utcOffsetMin = useStore(stores.device, () => services.clock.getUtcOffsetMin(now));
  return {now, timeZone, utcOffsetMin};
}
