import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import type {LocationFailure, LocationProvider, PositionResult} from '../locationProvider';

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

const MAX_FIX_AGE_MS = 60_000;
const ANDROID_NETWORK_TIMEOUT_MS = 6000;
const ANDROID_SATELLITE_TIMEOUT_MS = 20_000;
/** Includes the time for which the permission prompt is open. */
const IOS_TIMEOUT_MS = 30_000;

function classifyError(error: GeolocationError): LocationFailure {
  if (error.code === error.PERMISSION_DENIED) {
    return 'blocked';
  }
  return error.code === error.TIMEOUT ? 'timeout' : 'unavailable';
}

function requestFix(options: GeolocationOptions): Promise<PositionResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude}}) =>
        resolve({status: 'located', coordinates: {latitude, longitude}}),
      error => resolve({status: classifyError(error)}),
      {maximumAge: MAX_FIX_AGE_MS, ...options},
    ),
  );
}

async function getAndroidPermission(canPrompt: boolean): Promise<'granted' | 'denied' | 'blocked'> {
  if (await PermissionsAndroid.check(COARSE_PERMISSION)) {
    return 'granted';
  }
  if (!canPrompt) {
    return 'denied';
  }
  const statuses = await PermissionsAndroid.requestMultiple([COARSE_PERMISSION, FINE_PERMISSION]);
  const status = statuses[COARSE_PERMISSION];
  return status === 'never_ask_again' ? 'blocked' : status;
}

async function readAndroidPosition(canPrompt: boolean): Promise<PositionResult> {
  const permission = await getAndroidPermission(canPrompt);
  if (permission !== 'granted') {
    return {status: permission};
  }
  Geolocation.setRNConfiguration({skipPermissionRequests: true, locationProvider: 'android'});
  const result = await requestFix({timeout: ANDROID_NETWORK_TIMEOUT_MS});
  // The network provider works indoors but needs a connection, which a traveller often lacks.
  return result.status === 'timeout'
    ? requestFix({timeout: ANDROID_SATELLITE_TIMEOUT_MS, enableHighAccuracy: true})
    : result;
}

/** The read itself prompts: `requestAuthorization` never calls back once the user has answered. */
function readIosPosition(canPrompt: boolean): Promise<PositionResult> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !canPrompt,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return requestFix({timeout: IOS_TIMEOUT_MS});
}

export function createNativeLocationProvider(): LocationProvider {
  return {
    readPosition: ({canPrompt}) =>
      Platform.OS === 'android' ? readAndroidPosition(canPrompt) : readIosPosition(canPrompt),
  };
}
