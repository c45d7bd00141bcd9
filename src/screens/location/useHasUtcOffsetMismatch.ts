import {usePrayerCalendar} from '../../hooks/useSettings';
import {useClockReading} from './useClockReading';

/** True while the device's UTC offset differs from that of the saved location. */
export function useHasUtcOffsetMismatch(): boolean {
  const calendar = usePrayerCalendar();
  const {now, utcOffsetMin} = useClockReading();
  return calendar.getUtcOffsetMin(now) !== utcOffsetMin;
}
