import {findTravelUpdate, getCountryCode} from '../../domain/location';
import {recommendCalculation} from '../../domain/prayerTimes';
import {getCityLabel, type SavedLocation} from '../../domain/savedLocation';
import type {Unsubscribe} from '../../services/subscription';
import {subscribeToInputs} from '../../store/derivedStore';
import type {Snackbar} from '../../store/snackbarStore';
import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';
import {readClock} from './readClock';
import {saveLocation} from './saveLocation';

/** Offers the customary method of a new country, unless it is already in use. */
function findMethodAction(
  {stores: {settings, locale}}: AppContext,
  origin: SavedLocation,
  destination: SavedLocation,
): Snackbar['action'] {
  const countryCode = getCountryCode(destination);
  const {method} = recommendCalculation(countryCode);
  if (countryCode === getCountryCode(origin) || method === settings.getData().calculation.method) {
    return undefined;
  }
  return {
    label: locale.getState().t('location.useLocalMethod'),
    onPress: () =>
      settings.changeSettings({calculation: {...settings.getData().calculation, method}}),
  };
}

/** Without a fix, as is common indoors, the saved location stays in use. */
async function syncLocation(context: AppContext): Promise<void> {
  const {services, stores} = context;
  const result = await services.locationProvider.readPosition({canPrompt: false});
  const {location} = stores.settings.getData();
  if (result.status !== 'located' || location?.source !== 'gps') {
    return;
  }
  const update = findTravelUpdate(location, result.coordinates, readClock(services.clock));
  if (!update) {
    return;
  }
  saveLocation(context, update.location);
  if (update.hasMoved) {
    const {t, language} = stores.locale.getState();
    const city = getCityLabel(update.location, language);
    stores.snackbar.showSnackbar({
      message: t('location.updated', {city}),
      action: findMethodAction(context, location, update.location),
    });
  }
}

/** Re-reads a GPS location at launch, on return to the foreground and when the device's zone changes. */
export function startLocationSync(context: AppContext): Unsubscribe {
  const {device, settings} = context.stores;

  function requestSync(): void {
    if (device.getState().isActive && settings.getData().location?.source === 'gps') {
      syncLocation(context).catch(error => reportFailure(context, error));
    }
  }

  requestSync();
  return subscribeToInputs(
    [device],
    () => [device.getState().isActive, device.getState().timeZone],
    requestSync,
  );
}
