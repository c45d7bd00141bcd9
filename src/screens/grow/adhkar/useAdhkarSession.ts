import {useMemo} from 'react';
import {useStore} from 'zustand';
import {listAdhkar} from '../../../content/lookup';
import type {AdhkarSetName, Dua} from '../../../content/types';
import {getResumePosition, type AdhkarPosition} from '../../../domain/grow/adhkar';
import type {PrayerSlot} from '../../../domain/prayerSlot';
import {getCurrentSlot} from '../../../domain/prayerTimeline';
import {useAppContext} from '../../../hooks/useAppContext';
import {useNow} from '../../../hooks/useNow';
import {usePrayerCalendar} from '../../../hooks/useSettings';

interface AdhkarSessionState {
  duas: Dua[];
  currentSlot: PrayerSlot;
  position: AdhkarPosition;
}

export function useAdhkarSession(setName: AdhkarSetName): AdhkarSessionState {
  const sessions = useStore(useAppContext().stores.adhkarSessions, state => state.data);
  const now = useNow();
  const currentSlot = getCurrentSlot(usePrayerCalendar(), now);
  const duas = useMemo(() => listAdhkar(setName), [setName]);
  const session = sessions.find(({id}) => id === setName);
  return {duas, currentSlot, position: getResumePosition(session, currentSlot, now)};
}
