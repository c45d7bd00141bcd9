import {useMemo} from 'react';
import {useStore} from 'zustand';
import {getCurrentSlot} from '../domain/prayerTimeline';
import type {TrackerHistory} from '../domain/tracker/prayerStatus';
import {buildTrackerHistory} from '../tasks/tracker/getTrackerHistory';
import {useAppContext} from './useAppContext';
import {useNow} from './useNow';
import {usePrayerCalendar} from './useSettings';

/** Older months are absent until the prayer log store's status is `ready`. */
export function useTrackerHistory(): TrackerHistory {
  const {stores} = useAppContext();
  const logsByMonth = useStore(stores.prayerLogs, state => state.logsByMonth);
  const tracking = useStore(stores.tracking, state => state.data);
  const {date, prayer} = getCurrentSlot(usePrayerCalendar(), useNow());
  return useMemo(
    () => buildTrackerHistory(logsByMonth, tracking, {date, prayer}),
    [logsByMonth, tracking, date, prayer],
  );
}
