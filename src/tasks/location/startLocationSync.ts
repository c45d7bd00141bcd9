import {findTravelUpdate} from '../../domain/location';
import {getCityLabel} from '../../domain/savedLocation';
import type {Unsubscribe} from '../../services/subscription';
import {subscribeToInputs} from '../../store/derivedStore';
import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';
import {readClock} from './readClock';
import {saveLocation} from './saveLocation';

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
    stores.snackbar.showSnackbar({message: t('location.updated', {city})});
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
