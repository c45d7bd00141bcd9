import {millisecondsInMinute, secondsInMinute} from 'date-fns/constants';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useAppContext} from './useAppContext';

/** Returns the start of the current minute, which is the resolution of prayer times. */
export function useNow(): Date {
  const epochMinutes = useStore(useAppContext().stores.device, state =>
    Math.floor(state.epochSeconds / secondsInMinute),
  );
  return useMemo(() => new Date(epochMinutes * millisecondsInMinute), [epochMinutes]);
}
