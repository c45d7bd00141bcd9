import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {useCityLabel, usePrayerCalendar} from '../../hooks/useSettings';

/** Names the clock that the times follow, while it differs from the device's. */
export function TimeZoneBanner(): ReactElement | null {
  const {t, formatTime} = useLocale();
  const navigation = useNavigation();
  const {clock} = useAppContext().services;
  const calendar = usePrayerCalendar();
  const city = useCityLabel();
  const now = useNow();
  if (calendar.getUtcOffsetMin(now) === clock.getUtcOffsetMin(now)) {
    return null;
  }
  return (
    <Banner
      icon="map-clock-outline"
      title={t('location.otherClock.title', {city})}
      message={t('location.otherClock.message', {
        locationTime: formatTime(now, calendar),
        deviceTime: formatTime(now, clock),
      })}
      action={{
        label: t('location.otherClock.update'),
        onPress: () => navigation.navigate('Location'),
      }}
    />
  );
}
