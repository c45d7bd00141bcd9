import {findNearestCity, type City} from '../cities';
import type {ZonedCoordinates} from '../geography';
import type {SavedLocation} from '../savedLocation';
import {formatCoordinates} from './formatLocation';

export function createCityLocation(city: City): SavedLocation {
  const {latitude, longitude, timeZone, name, nameAr, countryCode} = city;
  return {
    latitude,
    longitude,
    timeZone,
    cityLabel: name,
    cityLabelAr: nameAr,
    countryCode,
    source: 'manual',
  };
}

/** Labels `position` with the nearest city, or with its coordinates if there is none. */
export function createLabeledLocation(
  position: ZonedCoordinates,
  source: SavedLocation['source'],
): SavedLocation {
  const city = findNearestCity(position, position.timeZone);
  return {
    ...position,
    cityLabel: city?.name ?? formatCoordinates(position),
    cityLabelAr: city?.nameAr ?? null,
    countryCode: city?.countryCode ?? null,
    source,
  };
}

/** A blank `name` selects the automatic label. */
export function createManualLocation(position: ZonedCoordinates, name: string): SavedLocation {
  const location = createLabeledLocation(position, 'manual');
  const cityLabel = name.trim();
  return cityLabel === '' ? location : {...location, cityLabel, cityLabelAr: null};
}
