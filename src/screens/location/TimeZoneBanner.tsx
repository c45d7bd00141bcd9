import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {useCityLabel, usePrayerCalendar} from '../../hooks/useSettings';
import {useClockReading} from './useClockReading';
import {useHasUtcOffsetMismatch} from './useHasUtcOffsetMismatch';

/** Names the clock that the times follow, while it differs from the device's. */
export function TimeZoneBanner(): ReactElement | null {
  const {t, formatTime} = useLocale();
  const navigation = useNavigation();
  const calendar = usePrayerCalendar();
  const city = useCityLabel();
  const {now, utcOffsetMin} = useClockReading();
  const hasOffsetMismatch = useHasUtcOffsetMismatch();
  if (!hasOffsetMismatch) {
    return null;
  }
  return (
    <Banner
      icon="map-clock-outline"
      title={t('location.otherClock.title', {city})}
      message={t('location.otherClock.message', {
        locationTime: formatTime(now, calendar),
        deviceTime: formatTime(now, {getUtcOffsetMin: () => utcOffsetMin}),
      })}
      action={{
        label: t('location.otherClock.update'),
        onPress: () => navigation.navigate('Location'),
      }}
    />
  );
}
