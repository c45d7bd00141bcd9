import {useDeferredValue, useMemo, type ReactElement, type ReactNode} from 'react';
import {EmptyState, StarEmblem} from '../../components/ui';
import {searchCities} from '../../domain/cities';
import type {SavedLocation} from '../../domain/savedLocation';
import {useLocale} from '../../hooks/useLocale';
import {CityList} from './CityList';
import {CitySuggestions} from './CitySuggestions';
import {SearchField} from './SearchField';

/** Bounds the rows rendered per keystroke. A region or country in the query narrows the rest. */
const MAX_ROW_COUNT = 15;

interface SearchResultsProps {
  query: string;
  onSelect: (location: SavedLocation) => void;
  onEnterCoordinates: () => void;
}

interface CitySearchProps extends SearchResultsProps {
  onChangeQuery: (query: string) => void;
  /** Shown below the field while `query` is blank. */
  children: ReactNode;
}

export function CitySearch({
  query,
  onChangeQuery,
  children,
  ...resultsProps
}: CitySearchProps): ReactElement {
  const {t} = useLocale();
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <SearchField
        label={t('location.search.label')}
        placeholder={t('location.search.placeholder')}
        value={query}
        onChangeText={onChangeQuery}
      />
      {deferredQuery.trim() === '' ? (
        <>
          {children}
          <CitySuggestions onSelect={resultsProps.onSelect} />
        </>
      ) : (
        <SearchResults query={deferredQuery} {...resultsProps} />
      )}
    </>
  );
}

function SearchResults({query, onSelect, onEnterCoordinates}: SearchResultsProps): ReactElement {
  const {t} = useLocale();
  const cities = useMemo(() => searchCities(query).slice(0, MAX_ROW_COUNT), [query]);
  if (cities.length > 0) {
    return <CityList cities={cities} onSelect={onSelect} />;
  }
  return (
    <EmptyState
      illustration={<StarEmblem icon="map-search-outline" size={112} />}
      title={t('location.search.noMatch.title')}
      message={t('location.search.noMatch.message')}
      action={{label: t('location.search.noMatch.action'), onPress: onEnterCoordinates}}
    />
  );
}
