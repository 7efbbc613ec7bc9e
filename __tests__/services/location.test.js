import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

const POSITION = { coords: { latitude: 45.5, longitude: -122.7 } };

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
};
// The library reads its native module at import time.
NativeModules.RNCGeolocation = nativeModule;
const { location } = require('../../src/services/location');

function failWith(error) {
  nativeModule.getCurrentPosition.mockImplementation(
    (options, onSuccess, onError) => onError(error),
  );
}

function simulateAndroid(permissionResult) {
  Platform.OS = 'android';
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permissionResult);
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  nativeModule.getCurrentPosition.mockImplementation((options, onSuccess) =>
    onSuccess(POSITION),
  );
});

test('getCoordinates resolves to the position', async () => {
  expect(await location.getCoordinates()).toEqual({ lat: 45.5, lng: -122.7 });
});

test('iOS asks only for location while the app is in use', async () => {
  await location.getCoordinates();

  expect(nativeModule.setConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test('a denied iOS permission resolves to null', async () => {
  failWith({ code: 1, message: 'User denied access to location services.' });

  expect(await location.getCoordinates()).toBeNull();
});

test('a timeout rejects', async () => {
  failWith({ code: 3, message: 'Location request timed out' });

  await expect(location.getCoordinates()).rejects.toMatchObject({ code: 3 });
});

test('Android asks only for coarse location', async () => {
  simulateAndroid('granted');

  await location.getCoordinates();

  expect(PermissionsAndroid.request).toHaveBeenCalledWith(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
  expect(nativeModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test.each(['denied', 'never_ask_again'])(
  'the Android result %s resolves to null without reading the position',
  async permissionResult => {
    simulateAndroid(permissionResult);

    expect(await location.getCoordinates()).toBeNull();
    expect(nativeModule.getCurrentPosition).not.toHaveBeenCalled();
  },
);
