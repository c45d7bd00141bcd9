import {useState, type ReactElement} from 'react';
import {Banner} from '../../../components/ui';
import {isNearKaaba} from '../../../domain/qibla';
import {useLocale} from '../../../hooks/useLocale';
import {useCityLabel, useSavedLocation} from '../../../hooks/useSettings';
import {useHasUtcOffsetMismatch} from '../../location/useHasUtcOffsetMismatch';
import {useLocationRefresh} from '../../location/useLocationRefresh';

/** Offers a refresh when the device's UTC offset suggests travel, and on each visit near the Kaaba. */
export function StaleLocationNotice(): ReactElement | null {
  const {t} = useLocale();
  const {refreshLocation, isRefreshing} = useLocationRefresh();
  const city = useCityLabel();
  const hasOffsetMismatch = useHasUtcOffsetMismatch();
  const location = useSavedLocation();
  const [initialLocation] = useState(location);

  const needsPreciseFix = isNearKaaba(location) && location === initialLocation;
  if (!hasOffsetMismatch && !needsPreciseFix) {
    return null;
  }
  const reason = hasOffsetMismatch ? 'otherClock' : 'nearKaaba';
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
