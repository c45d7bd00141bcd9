import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {IconButton, Screen, ScreenHeader} from '../../../components/ui';
import {getCountryName} from '../../../domain/cities';
import type {CompassTarget} from '../../../domain/compass/qiblaCompass';
import {getGeomagneticField, isNearMagneticPole} from '../../../domain/geomagneticField';
import {calculateKaabaDistanceKm, calculateQiblaBearing, isAtKaaba} from '../../../domain/qibla';
import {useLocale} from '../../../hooks/useLocale';
import {useNow} from '../../../hooks/useNow';
import {useCityLabel, useSavedLocation} from '../../../hooks/useSettings';
import {AtKaabaView} from './AtKaabaView';
import {BearingOnlyView} from './BearingOnlyView';
import {CompassView} from './CompassView';
import {HelpSheet} from './HelpSheet';
import {StaleLocationNotice} from './StaleLocationNotice';

function useLocationLabel(): string {
  const {t, language} = useLocale();
  const {countryCode} = useSavedLocation();
  const city = useCityLabel();
  return countryCode === null
    ? city
    : t('qibla.location', {city, country: getCountryName(countryCode, language)});
}

/** The result changes only with the coordinates, because a new target restarts the sensors. */
function useCompassTarget(): CompassTarget {
  const [openedAt] = useState(useNow());
  const {latitude, longitude} = useSavedLocation();
  return useMemo(
    () => ({
      bearingDeg: calculateQiblaBearing({latitude, longitude}),
      field: getGeomagneticField({latitude, longitude}, openedAt),
    }),
    [latitude, longitude, openedAt],
  );
}

function DirectionView({isHelpOpen}: {isHelpOpen: boolean}): ReactElement {
  const target = useCompassTarget();
  const distanceKm = calculateKaabaDistanceKm(useSavedLocation());
  return isNearMagneticPole(target.field) ? (
    <BearingOnlyView reason="nearPole" bearingDeg={target.bearingDeg} distanceKm={distanceKm} />
  ) : (
    <CompassView target={target} distanceKm={distanceKm} shouldAnnounce={!isHelpOpen} />
  );
}

export function QiblaScreen(): ReactElement {
  const {t} = useLocale();
  const locationLabel = useLocationLabel();
  const hasDirection = !isAtKaaba(useSavedLocation());
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  // A failed refresh can push the city picker, which an open sheet would cover.
  const isHelpVisible = useIsFocused() && isHelpOpen;
  const helpButton = hasDirection && (
    <IconButton
      icon="help-circle-outline"
      label={t('qibla.help.open')}
      onPress={() => setIsHelpOpen(true)}
    />
  );

  return (
    <>
      <Screen
        header={
          <ScreenHeader title={t('qibla.title')} subtitle={locationLabel} action={helpButton} />
        }>
        <StaleLocationNotice />
        {hasDirection ? <DirectionView isHelpOpen={isHelpOpen} /> : <AtKaabaView />}
      </Screen>
      {isHelpVisible && <HelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
