import {getCountryCode} from '../../domain/location';
import {recommendCalculation} from '../../domain/prayerTimes';
import type {SavedLocation} from '../../domain/savedLocation';
import type {AppContext} from '../appContext';

/** During onboarding, a location in a new country also preselects that country's method and Asr school. */
export function saveLocation({stores}: AppContext, location: SavedLocation): void {
  const {onboarded, calculation, location: previousLocation} = stores.settings.getData();
  const countryCode = getCountryCode(location);
  const isSameCountry =
    previousLocation !== null && getCountryCode(previousLocation) === countryCode;
  stores.settings.changeSettings({
    location,
    calculation:
      onboarded || isSameCountry
        ? calculation
        : {...calculation, ...recommendCalculation(countryCode)},
  });
}
