import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {HeroCard, Text} from '../../components/ui';
import {listLargestCities} from '../../domain/cities/largestCities';
import type {SavedLocation} from '../../domain/savedLocation';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {CityList} from './CityList';
import {useClockReading} from './useClockReading';
import {WorldMap} from './WorldMap';

const SUGGESTION_COUNT = 5;

interface CitySuggestionsProps {
  onSelect: (location: SavedLocation) => void;
}

/** Introduces the search and offers the largest cities in the device's time zone. */
export function CitySuggestions({onSelect}: CitySuggestionsProps): ReactElement {
  const {t} = useLocale();
  const {timeZone} = useClockReading();
  const cities = useMemo(() => listLargestCities(timeZone, SUGGESTION_COUNT), [timeZone]);
  return (
    <>
      <HeroCard gradient="night" pattern="none" style={styles.hero}>
        <WorldMap marker={null} />
        <Text role="heading" variant="headline" color="onHero" isCentered>
          {t('location.search.blank.title')}
        </Text>
        <Text variant="small" color="onHeroMuted" isCentered>
          {t('location.search.blank.message')}
        </Text>
      </HeroCard>
      {cities.length > 0 && (
        <CityList title={t('location.search.suggestions')} cities={cities} onSelect={onSelect} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {padding: SPACING.lg, paddingTop: SPACING.sm},
});
