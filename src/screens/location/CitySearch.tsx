import {useDeferredValue, useMemo, type ReactElement, type ReactNode} from 'react';
import {EmptyState, ListRow, ListSection, StarEmblem} from '../../components/ui';
import {getCountryName, searchCities, type City} from '../../domain/cities';
import {createCityLocation} from '../../domain/location';
import {getCityLabel, type SavedLocation} from '../../domain/savedLocation';
import {useLocale} from '../../hooks/useLocale';
import {SearchField} from './SearchField';

/** Bounds the rows rendered per keystroke. A region or country in the query narrows the rest. */
const MAX_ROW_COUNT = 15;

interface CitySearchProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onSelect: (location: SavedLocation) => void;
  /** Shown below the field while `query` is blank. */
  children: ReactNode;
}

export function CitySearch({
  query,
  onChangeQuery,
  onSelect,
  children,
}: CitySearchProps): ReactElement {
  const {t} = useLocale();
  const deferredQuery = useDeferredValue(query);
  const cities = useMemo(
    () => searchCities(deferredQuery).slice(0, MAX_ROW_COUNT),
    [deferredQuery],
  );
  const isBlank = deferredQuery.trim() === '';
  const emptyState = isBlank ? 'blank' : 'noMatch';
  return (
    <>
      <SearchField
        label={t('location.search.label')}
        placeholder={t('location.search.placeholder')}
        value={query}
        onChangeText={onChangeQuery}
      />
      {isBlank && children}
      {cities.length > 0 ? (
        <ListSection>
          {cities.map(city => (
            <CityRow key={city.id} city={city} onSelect={onSelect} />
          ))}
        </ListSection>
      ) : (
        <EmptyState
          illustration={
            <StarEmblem icon={isBlank ? 'city-variant-outline' : 'map-search-outline'} size={112} />
          }
          title={t(`location.search.${emptyState}.title`)}
          message={t(`location.search.${emptyState}.message`)}
        />
      )}
    </>
  );
}

function CityRow({city, onSelect}: {city: City} & Pick<CitySearchProps, 'onSelect'>): ReactElement {
  const {language} = useLocale();
  const location = createCityLocation(city);
  const countryName = getCountryName(city.countryCode, language);
  return (
    <ListRow
      icon="map-marker-outline"
      title={getCityLabel(location, language)}
      subtitle={city.region === null ? countryName : `${countryName} · ${city.region}`}
      onPress={() => onSelect(location)}
    />
  );
}
