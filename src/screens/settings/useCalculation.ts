import type {IsoDate} from '../../domain/calendarDate';
import {
  calculatePrayerTimes,
  type CalculationSettings,
  type PrayerTimes,
} from '../../domain/prayerTimes';
import {useAppContext} from '../../hooks/useAppContext';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar, useSavedLocation, useSettings} from '../../hooks/useSettings';

interface CalculationEditor {
  calculation: CalculationSettings;
  changeCalculation: (changes: Partial<CalculationSettings>) => void;
  /** The location's civil date. */
  today: IsoDate;
  /** Returns today's times as they would be after `changes`. */
  previewTimes: (changes: Partial<CalculationSettings>) => PrayerTimes;
}

export function useCalculation(): CalculationEditor {
  const {settings} = useAppContext().stores;
  const {calculation} = useSettings();
  const location = useSavedLocation();
  const today = usePrayerCalendar().getDate(useNow());
  return {
    calculation,
    changeCalculation: changes =>
      settings.changeSettings({calculation: {...settings.getData().calculation, ...changes}}),
    today,
    previewTimes: changes => calculatePrayerTimes(today, location, {...calculation, ...changes}),
  };
}
