import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {createNativeLocationProvider} from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const LOCATED = {status: 'located', coordinates: {latitude: 21.4, longitude: 39.8}};

const {readPosition} = createNativeLocationProvider();

function failNextFix(code) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({...ERROR_CODES, code}),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {...LOCATED.coordinates, altitude: 277}}),
  );
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('returns only the coordinates of a fix', async () => {
    expect(await readPosition({canPrompt: true})).toEqual(LOCATED);
  });

  test.each([true, false])('passes canPrompt=%s to the library', async canPrompt => {
    await readPosition({canPrompt});
    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({skipPermissionRequests: !canPrompt}),
    );
  });

  test.each([
    ['PERMISSION_DENIED', 'blocked'],
    ['POSITION_UNAVAILABLE', 'unavailable'],
    ['TIMEOUT', 'timeout'],
  ])('reports %s as %s', async (errorName, status) => {
    failNextFix(ERROR_CODES[errorName]);
    expect(await readPosition({canPrompt: true})).toEqual({status});
  });
});

describe('on Android', () => {
  function answerPrompt(coarseStatus) {
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      [PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION]: coarseStatus,
      [PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION]: 'denied',
    });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  });

  test('accepts approximate location', async () => {
    answerPrompt('granted');
    expect(await readPosition({canPrompt: true})).toEqual(LOCATED);
  });

  test.each([
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('reports the answer %s as %s', async (answer, status) => {
    answerPrompt(answer);
    expect(await readPosition({canPrompt: true})).toEqual({status});
  });

  test('does not prompt unless allowed to', async () => {
    const requestMultiple = answerPrompt('granted');
    await readPosition({canPrompt: false});
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  test('uses satellites after the network provider times out', async () => {
    PermissionsAndroid.check.mockResolvedValue(true);
    failNextFix(ERROR_CODES.TIMEOUT);
    expect(await readPosition({canPrompt: false})).toEqual(LOCATED);
    expect(Geolocation.getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(true);
  });
});
