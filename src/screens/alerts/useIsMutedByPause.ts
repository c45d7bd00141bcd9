import {useStore} from 'zustand';
import {isMutedByPause} from '../../domain/alerts/alertMode';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {useAppContext} from '../../hooks/useAppContext';

export function useIsMutedByPause(slot: PrayerSlot): boolean {
  return useStore(useAppContext().stores.tracking, ({data}) => isMutedByPause(data.pauses, slot));
}
