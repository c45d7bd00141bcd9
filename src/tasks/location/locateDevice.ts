import {createGpsLocation} from '../../domain/location';
import type {SavedLocation} from '../../domain/savedLocation';
import type {LocationFailure} from '../../services/locationProvider';
import type {AppContext} from '../appContext';
import {readClock} from './readClock';
import {saveLocation} from './saveLocation';

type LocateResult =
  {status: 'saved'; location: SavedLocation} | {status: 'superseded' | LocationFailure};

/**
 * Reads the position, prompting if needed, and saves it. The result is `superseded`, and nothing is
 * saved, if the user chose a city or deleted all data during the read.
 */
export async function locateDevice(context: AppContext): Promise<LocateResult> {
  const {services, stores} = context;
  const initialLocation = stores.settings.getData().location;
  const result = await services.locationProvider.readPosition({canPrompt: true});
  const currentLocation = stores.settings.getData().location;
  if (currentLocation !== initialLocation && currentLocation?.source !== 'gps') {
    return {status: 'superseded'};
  }
  if (result.status !== 'located') {
    return result;
  }
  const location = createGpsLocation(result.coordinates, readClock(services.clock));
  saveLocation(context, location);
  return {status: 'saved', location};
}
