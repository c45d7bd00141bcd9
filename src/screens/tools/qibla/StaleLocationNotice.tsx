import {useState, type ReactElement} from 'react';
import {Banner} from '../../../components/ui';
import {isNearKaaba} from '../../../domain/qibla';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {useNow} from '../../../hooks/useNow';
import {useCityLabel, usePrayerCalendar, useSavedLocation} from '../../../hooks/useSettings';
import {useLocationRefresh} from '../../location/useLocationRefresh';

/** Offers a refresh when the phone keeps another clock, and on each visit close to the Kaaba. */
export function StaleLocationNotice(): ReactElement | null {
  const {t} = useLocale();
  const {clock} = useAppContext().services;
  const {refreshLocation, isRefreshing} = useLocationRefresh();
  const city = useCityLabel();
  const calendar = usePrayerCalendar();
  const now = useNow();
  const location = useSavedLocation();
  const [initialLocation] = useState(location);

  const hasOtherClock = calendar.getUtcOffsetMin(now) !== clock.getUtcOffsetMin(now);
  const needsPreciseFix = isNearKaaba(location) && location === initialLocation;
  if (!hasOtherClock && !needsPreciseFix) {
    return null;
  }
  const reason = hasOtherClock ? 'otherClock' : 'nearKaaba';
  return (
    <Banner
      icon="map-marker-question-outline"
      title={t(`qibla.staleLocation.${reason}.title`, {city})}
      message={t(`qibla.staleLocation.${reason}.message`)}
      action={{
        label: t(`qibla.staleLocation.${isRefreshing ? 'refreshing' : 'refresh'}`),
        onPress: refreshLocation,
      }}
    />
  );
}
