import {useStore} from 'zustand';
import type {PrayerCalendar} from '../domain/prayerCalendar';
import {getCityLabel, type SavedLocation} from '../domain/savedLocation';
import type {Settings} from '../store/settingsStore';
import {useAppContext} from './useAppContext';
import {useLocale} from './useLocale';

function requireLocationValue<Value>(value: Value | null): Value {
  if (value === null) {
    throw new Error('This screen requires settings.location, which is null');
  }
  return value;
}

export function useSettings(): Settings {
  return useStore(useAppContext().stores.settings, state => state.data);
}

export function useSavedLocation(): SavedLocation {
  return requireLocationValue(useSettings().location);
}

export function usePrayerCalendar(): PrayerCalendar {
  return requireLocationValue(useStore(useAppContext().stores.prayerCalendar));
}

export function useCityLabel(): string {
  return getCityLabel(useSavedLocation(), useLocale().language);
}
