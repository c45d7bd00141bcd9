import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {getNextCelebration, type Celebration} from '../../domain/tracker/celebration';
import {calculateStreaks} from '../../domain/tracker/streaks';
import {useAppContext} from '../../hooks/useAppContext';
import {useLoadStatus} from '../../hooks/useLoadStatus';
import {useTrackerHistory} from '../../hooks/useTrackerHistory';

/** Returns the celebration to show, and stores it so that it is not repeated. */
export function useCelebration(): Celebration | null {
  const {stores} = useAppContext();
  const history = useTrackerHistory();
  const isLoaded = useLoadStatus([stores.prayerLogs, stores.celebration]) === 'ready';
  const stored = useStore(stores.celebration, state => state.data);
  const celebration = useMemo(
    () =>
      isLoaded
        ? getNextCelebration(stored, calculateStreaks(history), history.currentSlot.date)
        : null,
    [isLoaded, stored, history],
  );

  useEffect(() => {
    if (celebration) {
      stores.celebration.updateData(() => celebration);
    }
  }, [stores, celebration]);

  return celebration?.isDismissed ? null : celebration;
}
