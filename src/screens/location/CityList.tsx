import type {ReactElement} from 'react';
import {ListRow, ListSection} from '../../components/ui';
import {getCountryName, type City} from '../../domain/cities';
import type {Language} from '../../domain/language';
import {createCityLocation} from '../../domain/location';
import {getCityLabel, type SavedLocation} from '../../domain/savedLocation';
import {useLocale} from '../../hooks/useLocale';

interface CityListProps {
  title?: string;
  cities: City[];
  onSelect: (location: SavedLocation) => void;
}

/** Regions have only Latin names, so Arabic shows one only to tell apart cities of one name. */
function formatCityArea(city: City, listedCities: City[], language: Language): string {
  const countryName = getCountryName(city.countryCode, language);
  const isAmbiguous = listedCities.some(
    other =>
      other !== city &&
      (other.nameAr ?? other.name) === (city.nameAr ?? city.name) &&
      other.countryCode === city.countryCode,
  );
  const showsRegion = city.region !== null && (language !== 'ar' || isAmbiguous);
  return showsRegion ? `${countryName} · ${city.region}` : countryName;
}

export function CityList({title, cities, onSelect}: CityListProps): ReactElement {
  const {language} = useLocale();
  return (
    <ListSection title={title}>
      {cities.map(city => {
        const location = createCityLocation(city);
        return (
          <ListRow
            key={city.id}
            icon="map-marker-outline"
            title={getCityLabel(location, language)}
            subtitle={formatCityArea(city, cities, language)}
            onPress={() => onSelect(location)}
          />
        );
      })}
    </ListSection>
  );
}
