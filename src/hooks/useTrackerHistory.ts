import {useMemo} from 'react';
import {useStore} from 'zustand';
import {getCurrentSlot} from '../domain/prayerTimeline';
import type {TrackerHistory} from '../domain/tracker/prayerStatus';
import {useAppContext} from './useAppContext';
import {useNow} from './useNow';
import {usePrayerCalendar} from './useSettings';

/** Older months are absent until the prayer log store's status is `ready`. */
export function useTrackerHistory(): TrackerHistory {
  const {stores} = useAppContext();
  const logsByMonth = useStore(stores.prayerLogs, state => state.logsByMonth);
  const {pauses, trackingStart} = useStore(stores.tracking, state => state.data);
  const {date, prayer} = getCurrentSlot(usePrayerCalendar(), useNow());
  return useMemo(() => {
    const currentSlot = {date, prayer};
    return {logsByMonth, pauses, trackingStart: trackingStart ?? currentSlot, currentSlot};
  }, [logsByMonth, pauses, trackingStart, date, prayer]);
}
